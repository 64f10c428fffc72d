import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { getDisplayStatus } from '../../functions/domain/displayStatus';

const CASH_STATUSES = ['confirmed', 'checked_in', 'completed'];
const REFUND_COLORS = { pending: 'warning', issued: 'success' };

/** Returns the `{ label, caption?, amount, color? }` lines that matter in the booking's status; a refund comes last. */
export function useBookingAmounts(booking, now) {
  const { role } = useAuth();
  const { t, formatMoney } = useLocalization();
  const { status, cashReceived, paymentMethod, refundStatus } = booking;
  const deposit = formatMoney(booking.depositEgp);

  function getCashLabel() {
    if (cashReceived) return t(`bookings.amounts.cashReceived.${role}`);
    if (getDisplayStatus(booking, now) === 'confirmed') return t(`bookings.amounts.cashDue.${role}`);
    return t(`bookings.amounts.cashUnrecorded.${role}`);
  }

  function getPaymentLine() {
    if (status === 'expired') return null;
    if (status === 'held') return { label: t('bookings.amounts.depositDue'), amount: deposit };
    if (CASH_STATUSES.includes(status)) {
      const caption = t('bookings.amounts.depositPaid', { amount: deposit });
      return { label: getCashLabel(), caption, amount: formatMoney(booking.cashDueEgp) };
    }
    const caption = refundStatus ? null : t('bookings.amounts.notRefunded');
    return { label: t('bookings.amounts.deposit'), caption, amount: deposit };
  }

  const refundLine = refundStatus && {
    label: t(`bookings.amounts.refund.${refundStatus}`),
    caption: role === 'rider' && paymentMethod ? t(`bookings.amounts.refundTo.${paymentMethod}`) : null,
    amount: formatMoney(booking.refundEgp),
    color: REFUND_COLORS[refundStatus],
  };
  return [getPaymentLine(), refundLine].filter(Boolean);
}
