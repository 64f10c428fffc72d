import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, DisabledReason, Row, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

export function BookingFooter({ priceEgp, slotPickerParams }) {
  const navigation = useNavigation();
  const { t, formatMoney } = useLocalization();
  const offlineReason = useOfflineReason();

  return (
    <>
      <DisabledReason reason={offlineReason} />
      <Row gap="md" justify="between">
        <Stack style={styles.price}>
          <Text variant="heading">{formatMoney(priceEgp)}</Text>
          <Text variant="caption" color="textMuted">
            {t('search.pricePerRider')}
          </Text>
        </Stack>
        <Button
          label={t('profile.chooseDate')}
          disabled={Boolean(offlineReason)}
          onPress={() => navigation.navigate('SlotPicker', slotPickerParams)}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  price: { maxWidth: '55%' },
  button: { flexShrink: 1, minWidth: '40%' },
});
