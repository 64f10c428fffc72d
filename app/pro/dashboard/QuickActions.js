import { useNavigation } from '@react-navigation/native';

import { Button, ButtonRow, DisabledReason, Stack } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

export function QuickActions({ today }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const offlineReason = useOfflineReason();

  return (
    <Stack gap="sm">
      <ButtonRow>
        <Button
          icon="scan-outline"
          label={t('checkIn.title')}
          disabled={Boolean(offlineReason)}
          onPress={() => navigation.navigate('Scanner')}
        />
        <Button
          variant="secondary"
          icon="cloud-outline"
          label={t('dashboard.weather.title')}
          disabled={Boolean(offlineReason)}
          onPress={() => navigation.navigate('WeatherCall', { date: today })}
        />
      </ButtonRow>
      <DisabledReason reason={offlineReason} />
    </Stack>
  );
}
