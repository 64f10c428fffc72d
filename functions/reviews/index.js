export function defineReviewFunctions() {
  return {};
}
