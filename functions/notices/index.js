export function defineNoticeFunctions() {
  return {};
}
