import { Banner, Card, Chip, Row, Text } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';

export function TestLoginPicker() {
  const { api } = useServices();
  const signIn = useAction((email) => api.signIn({ email, password: TEST_PASSWORD }));

  return (
    <Card gap="sm">
      <Text variant="subheading">Test logins</Text>
      <Row gap="xs" isWrapping>
        {TEST_LOGINS.map(({ email, label }) => (
          <Chip key={email} label={label} disabled={signIn.isRunning} onPress={() => signIn.run(email)} />
        ))}
      </Row>
      {signIn.errorMessage ? <Banner tone="danger" message={signIn.errorMessage} /> : null}
    </Card>
  );
}
