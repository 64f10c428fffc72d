import { KeyValueRow, ListCard } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useBookingLabels } from '../useBookingLabels';

/** The terms of `booking`, below an optional row in `children`. */
export function BookingFacts({ booking, children }) {
  const { t, formatMoney, formatTimeRange } = useLocalization();
  const { spotName } = useBookingLabels(booking);

  return (
    <ListCard>
      {children}
      <KeyValueRow label={t('bookings.detail.time')} value={formatTimeRange(booking.start, booking.end)} />
      <KeyValueRow label={t('bookings.detail.spot')} value={spotName} />
      <KeyValueRow label={t('components.price.total')} value={formatMoney(booking.totalEgp)} />
      <KeyValueRow label={t('bookings.detail.policy')} value={t(`catalog.policies.${booking.policy}`)} />
    </ListCard>
  );
}
