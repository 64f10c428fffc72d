export function defineBookingFunctions() {
  return {};
}
