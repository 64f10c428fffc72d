import { Card, PricePanel } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { BookingSummary } from '../bookings/BookingSummary';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { HoldCountdown } from './HoldCountdown';
import { HoldEnded } from './HoldEnded';
import { LeavePaymentGuard } from './LeavePaymentGuard';
import { PayFooter, WaitingFooter } from './PaymentFooters';
import { PaymentMethods } from './PaymentMethods';
import { usePaymentForm } from './usePaymentForm';
import { WaitingCard } from './WaitingCard';

export function PaymentForm({ booking, heldAtMs, latestPayment, hasPollFailed }) {
  const { t } = useLocalization();
  const { form, isDeclined, isWaiting, changeMethod } = usePaymentForm({ bookingId: booking.id, latestPayment });
  // The server refuses a payment up to a minute before `expireHolds` changes the booking's status.
  if (form.submission.error?.reason === 'hold_expired') return <HoldEnded booking={booking} />;

  return (
    <AppScreen
      header={<BackHeader title={t('payment.title')} />}
      footer={
        isWaiting ? (
          <WaitingFooter checkoutUrl={latestPayment.checkoutUrl} onChangeMethod={changeMethod} />
        ) : (
          <PayFooter form={form} depositEgp={booking.depositEgp} isDeclined={isDeclined} />
        )
      }
    >
      <HoldCountdown booking={booking} heldAtMs={heldAtMs} />
      {isWaiting ? <WaitingCard payment={latestPayment} hasPollFailed={hasPollFailed} /> : null}
      <Card>
        <BookingSummary booking={booking} />
      </Card>
      <PricePanel {...booking} />
      {isWaiting ? null : <PaymentMethods form={form} />}
      <LeavePaymentGuard booking={booking} />
    </AppScreen>
  );
}
