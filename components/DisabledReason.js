import { Text } from './Text';

/** The caption that tells why the buttons beside it are disabled. Renders nothing without a `reason`. */
export function DisabledReason({ reason }) {
  if (!reason) return null;

  return (
    <Text variant="caption" color="textMuted" align="center">
      {reason}
    </Text>
  );
}
