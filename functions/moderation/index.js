export function defineModerationFunctions() {
  return {};
}
