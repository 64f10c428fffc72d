export function createInboxApi() {
  return {};
}
