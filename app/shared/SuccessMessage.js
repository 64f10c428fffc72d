import { Stack, SuccessMark, Text } from '../../components';

/** Fills a screen's body with an animated confirmation. */
export function SuccessMessage({ title, message }) {
  return (
    <Stack flex={1} gap="xl" padding="lg" justify="center">
      <SuccessMark size={96} />
      <Stack accessible role="alert" gap="sm">
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}
