import { useState } from 'react';

import { Avatar, DividedList, KeyValueRow, ListRow } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useAction } from '../../../hooks/useAction';
import { ActionConfirmationSheet } from '../../shared/ActionConfirmationSheet';
import { sumField } from '../dashboard/sessionTotals';

function ConflictRow({ booking: { riderName, riders, start, offerTitle, depositEgp } }) {
  const { t, formatDateTime, formatDetails, formatMoney } = useLocalization();
  return (
    <ListRow
      accessible
      leading={<Avatar name={riderName} size={36} />}
      title={formatDetails([riderName ?? t('common.deletedUser'), t('common.riders', { count: riders })])}
      subtitle={formatDetails([formatDateTime(new Date(start)), offerTitle])}
      value={formatMoney(depositEgp)}
    />
  );
}

/**
 * `initialBookings` come from the `away_has_bookings` refusal of `setAwayPeriod`. `onConfirm(bookingCount)` returns a
 * promise; if it rejects with the same refusal, the sheet shows that refusal's bookings instead.
 */
export function AwayConflictSheet({ initialBookings, period, onConfirm, onClose }) {
  const { t, formatMoney } = useLocalization();
  const [bookings, setBookings] = useState(initialBookings);
  const cancellation = useAction(async () => {
    try {
      await onConfirm(bookings.length);
    } catch (error) {
      if (error.reason === 'away_has_bookings') setBookings(error.details.bookings);
      throw error;
    }
  });
  const amount = formatMoney(sumField(bookings, 'depositEgp'));

  return (
    <ActionConfirmationSheet
      action={cancellation}
      isDestructive
      title={t('calendar.away.conflictTitle', { count: bookings.length })}
      message={t('calendar.away.conflictMessage', { period })}
      confirmLabel={t('calendar.away.conflictConfirm', { amount })}
      cancelLabel={t('calendar.away.otherDates')}
      onClose={onClose}
    >
      <DividedList>
        {bookings.map((booking) => (
          <ConflictRow key={booking.id} booking={booking} />
        ))}
        <KeyValueRow isEmphasized label={t('dashboard.weather.refundTotal')} value={amount} />
      </DividedList>
    </ActionConfirmationSheet>
  );
}
