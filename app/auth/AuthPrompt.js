import { Row, Text, TextLink } from '../../components';

export function AuthPrompt({ question, linkLabel, onPress }) {
  return (
    <Row isWrapping gap="xs" justify="center">
      <Text>{question}</Text>
      <TextLink label={linkLabel} onPress={onPress} />
    </Row>
  );
}
