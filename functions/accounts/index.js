export function defineAccountFunctions() {
  return {};
}
