import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, Cover, Stack, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

export function GuestCard() {
  const navigation = useNavigation();
  const { t } = useLocalization();

  return (
    <Card padding="none">
      <Cover spotCode="dahab" style={styles.cover} />
      <Stack padding="lg" gap="md">
        <Stack gap="xs">
          <Text variant="heading">{t('account.guest.title')}</Text>
          <Text color="textMuted">{t('account.guest.message')}</Text>
        </Stack>
        <Button label={t('account.guest.action')} onPress={() => navigation.navigate('Welcome')} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 124 },
});
