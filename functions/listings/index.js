export function defineListingFunctions() {
  return {};
}
