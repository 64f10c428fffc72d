import { StyleSheet } from 'react-native';

import { ErrorState, QrCode, Skeleton, SkeletonGroup, Stack, Text } from '../../../components';
import { RADII, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useIsOnline } from '../../../context/NetworkContext';
import { encodeQrPayload } from '../../../functions/domain/checkInCredentials';
import { useCheckInCredentials } from '../useRiderBookings';

const QR_SIZE = 200;

export function TicketCode({ bookingId }) {
  const { t, isolateLtr } = useLocalization();
  const isOnline = useIsOnline();
  const { data: credentials, error, refresh } = useCheckInCredentials();
  const credential = credentials?.find(({ id }) => id === bookingId);

  if (!credential) {
    if (error || !isOnline) return <ErrorState isCompact error={error} isOffline={!isOnline} onRetry={refresh} />;
    return (
      <SkeletonGroup>
        <Stack gap="md" padding="md" align="center">
          <Skeleton width={QR_SIZE} height={QR_SIZE} radius={RADII.field} />
          <Skeleton width={140} height={32} />
        </Stack>
      </SkeletonGroup>
    );
  }

  const { qrToken, checkInCode } = credential;
  return (
    <Stack style={styles.container}>
      <QrCode size={QR_SIZE} value={encodeQrPayload({ bookingId, qrToken })} label={t('bookings.detail.qrCode')} />
      <Text
        variant="heading"
        align="center"
        aria-label={t('bookings.detail.code', { code: [...checkInCode].join(' ') })}
        style={styles.code}
      >
        {isolateLtr(`${checkInCode.slice(0, 3)} ${checkInCode.slice(3)}`)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {t('bookings.detail.showCode')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.md, paddingTop: SPACING.sm },
  code: { marginTop: SPACING.xs, letterSpacing: 4 },
});
