export function ChatScreen({ children = null }) {
  return children;
} // PLACEHOLDER
