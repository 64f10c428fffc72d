export function defineChatFunctions() {
  return {};
}
