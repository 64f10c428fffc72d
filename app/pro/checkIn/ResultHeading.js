import { Stack, Text } from '../../../components';

export function ResultHeading({ title, message }) {
  return (
    <Stack accessible role="alert" gap="xs">
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="label" color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}
