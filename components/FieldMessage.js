import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The line under a field: its `error` if it has one, otherwise its `hint`. */
export function FieldMessage({ error, hint }) {
  useAnnouncement(error);

  if (error)
    return (
      <Text role="alert" variant="caption" color="danger">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  ) : null;
}
