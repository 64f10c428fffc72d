import { StyleSheet } from 'react-native';

import { Stack, Text } from '../../../components';
import { RADII, TONES } from '../../../constants/theme';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { useTheme } from '../../../context/ThemeContext';
import { isPolicyApplied } from '../../../functions/domain/refunds';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';
import { RefundSteps } from './RefundSteps';
import { useCancellation } from './useCancellation';

export function CancelSheet({ booking, onClose }) {
  const { role } = useAuth();
  const { colors } = useTheme();
  const { t, formatMoney } = useLocalization();
  const { refundEgp, refundPercent, cancellation } = useCancellation({ booking, onCancelled: onClose });
  const amount = formatMoney(refundEgp);
  const hasRefund = refundEgp > 0;
  const { color, background } = hasRefund ? TONES.info : TONES.warning;

  function describeRefund() {
    if (role === 'pro') return t('bookings.cancel.providerRefund');
    if (!hasRefund) return t('bookings.cancel.noRefund');
    return t(`bookings.cancel.shares.${booking.paymentMethod}`, { percent: refundPercent });
  }

  return (
    <ActionConfirmationSheet
      action={cancellation}
      isDestructive
      title={t('bookings.cancel.title')}
      confirmLabel={hasRefund ? t('bookings.cancel.confirm', { amount }) : t('bookings.cancel.confirmWithoutRefund')}
      cancelLabel={t(`bookings.cancel.keep.${role}`)}
      onClose={onClose}
    >
      <Stack accessible padding="lg" style={[styles.refund, { backgroundColor: colors[background] }]}>
        <Text variant="label" color={color}>
          {t(`bookings.cancel.refundLabels.${role}`)}
        </Text>
        <Text variant="title" color={color}>
          {amount}
        </Text>
        <Text variant="label" color={color}>
          {describeRefund()}
        </Text>
      </Stack>
      {isPolicyApplied({ booking, role }) ? <RefundSteps booking={booking} currentPercent={refundPercent} /> : null}
    </ActionConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  refund: { borderRadius: RADII.field },
});
