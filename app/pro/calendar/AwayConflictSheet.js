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

/** `bookings` come from the `away_has_bookings` refusal of `setAwayPeriod`. `onConfirm` returns a promise. */
export function AwayConflictSheet({ bookings, period, onConfirm, onClose }) {
  const { t, formatMoney } = useLocalization();
  const cancellation = useAction(onConfirm);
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
