import { Button, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

export function WeatherCallFooter({ impact: { slotIds, riderCount, refundEgp }, onPress }) {
  const { t, formatMoney } = useLocalization();
  const offlineReason = useOfflineReason();

  if (slotIds.length === 0) {
    return (
      <Button
        label={t('dashboard.weather.callOff')}
        disabledReason={offlineReason ?? t('dashboard.weather.chooseSlots')}
      />
    );
  }
  return (
    <>
      <Text aria-live="polite" weight="medium" align="center">
        {riderCount > 0
          ? t('dashboard.weather.impact', { count: riderCount, amount: formatMoney(refundEgp) })
          : t('dashboard.weather.noRefunds')}
      </Text>
      <Button
        label={t('dashboard.weather.callOffSlots', { count: slotIds.length })}
        disabledReason={offlineReason}
        onPress={onPress}
      />
    </>
  );
}
