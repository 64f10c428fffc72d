export function defineMediaFunctions() {
  return {};
}
