import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { BackHeader } from '../shared/BackHeader';
import { BookingStatusBadge } from '../shared/BookingStatusBadge';
import { BookingLoader } from './BookingLoader';
import { ProviderBooking } from './detail/ProviderBooking';
import { RiderBooking } from './detail/RiderBooking';

function BookingDetail({ booking, title }) {
  const { role } = useAuth();
  const now = useNow();
  const rescheduleRequestId = booking.pendingRescheduleRequestId;
  const { data: rescheduleRequest } = useQuery('getRescheduleRequest', rescheduleRequestId && { rescheduleRequestId });
  const RoleBooking = role === 'pro' ? ProviderBooking : RiderBooking;

  return (
    <RoleBooking
      booking={booking}
      rescheduleRequest={rescheduleRequest}
      now={now}
      header={<BackHeader title={title} trailing={<BookingStatusBadge booking={booking} now={now} />} />}
    />
  );
}

export function BookingDetailScreen({ route }) {
  const { role } = useAuth();
  const { t } = useLocalization();
  const title = role === 'rider' ? t('bookings.detail.titles.rider') : t('bookings.detail.titles.pro');

  return (
    <BookingLoader bookingId={route.params.bookingId} title={title}>
      {(booking) => <BookingDetail booking={booking} title={title} />}
    </BookingLoader>
  );
}
