export function defineCalendarFunctions() {
  return {};
}
