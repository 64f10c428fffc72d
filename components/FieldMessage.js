import { Text } from './Text';

/** The line under a field: its `error` if it has one, otherwise its `hint`. */
export function FieldMessage({ error, hint }) {
  if (error)
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  ) : null;
}
