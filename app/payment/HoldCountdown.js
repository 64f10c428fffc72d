import { StyleSheet } from 'react-native';

import { Banner, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { getHoldSecondsLeft } from '../../functions/domain/bookingDeadlines';
import { useNow } from '../../hooks/useNow';

function formatCountdown(seconds) {
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * `heldAtMs` is the device's time when it requested the hold, which cancels any offset of its clock. A resumed hold has
 * none and uses the server's time. The countdown only informs: the server alone ends a hold.
 */
export function HoldCountdown({ booking, heldAtMs }) {
  const { t } = useLocalization();
  const now = useNow(1000);
  const secondsLeft = getHoldSecondsLeft({ heldAt: heldAtMs ?? booking.createdAt, now });
  if (secondsLeft === null) return <Banner tone="warning" icon="timer-outline" message={t('payment.hold.ending')} />;

  return (
    <Banner
      tone="warning"
      icon="timer-outline"
      message={t('payment.hold.active', { count: booking.riders })}
      trailing={
        <Text role="timer" weight="semibold" color="warning" style={styles.countdown}>
          {formatCountdown(secondsLeft)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
