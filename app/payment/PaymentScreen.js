import { useLocalization } from '../../context/LocalizationContext';
import { BookingLoader } from '../bookings/BookingLoader';
import { HoldEnded } from './HoldEnded';
import { PaymentForm } from './PaymentForm';
import { PaymentSuccess } from './PaymentSuccess';
import { usePaymentAttempts } from './usePaymentAttempts';

function BookingPayment({ booking, heldAtMs }) {
  // Polling continues after the hold has ended, so that a late payment is refunded while the rider is watching.
  const attempts = usePaymentAttempts(booking);

  if (booking.status === 'held') return <PaymentForm booking={booking} heldAtMs={heldAtMs} {...attempts} />;
  return booking.status === 'expired' ? <HoldEnded booking={booking} /> : <PaymentSuccess booking={booking} />;
}

export function PaymentScreen({ route }) {
  const { bookingId, heldAtMs } = route.params;
  const { t } = useLocalization();
  return (
    <BookingLoader bookingId={bookingId} title={t('payment.title')}>
      {(booking) => <BookingPayment booking={booking} heldAtMs={heldAtMs} />}
    </BookingLoader>
  );
}
