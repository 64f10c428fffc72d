export function definePaymentFunctions() {
  return {};
}
