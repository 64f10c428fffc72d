export function defineVerificationFunctions() {
  return {};
}
