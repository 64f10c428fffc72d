import { EmptyState } from '../../../components';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { getScanWindow } from '../../../functions/domain/bookingDeadlines';
import { getDisplayStatus } from '../../../functions/domain/displayStatus';

const OUTCOME_APPEARANCES = {
  held: { icon: 'timer-outline', tone: 'warning' },
  confirmed: { icon: 'scan-outline', tone: 'info' },
  checked_in: { icon: 'checkmark-circle-outline', tone: 'success' },
  completed: { icon: 'ribbon-outline', tone: 'success' },
  cancelled_rider: { icon: 'close-circle-outline', tone: 'danger' },
  cancelled_pro: { icon: 'close-circle-outline', tone: 'danger' },
  weather: { icon: 'thunderstorm-outline', tone: 'info' },
  no_show: { icon: 'person-remove-outline', tone: 'warning' },
  not_checked_in: { icon: 'help-circle-outline', tone: 'warning' },
  expired: { icon: 'hourglass-outline', tone: 'neutral' },
};

/** Explains the booking's status to the signed-in rider or professional. */
export function TicketOutcome({ booking, now }) {
  const { role } = useAuth();
  const { t, formatTime } = useLocalization();
  const isWeatherCancellation = booking.status === 'cancelled_pro' && booking.cancelReason === 'weather';
  const outcome = isWeatherCancellation ? 'weather' : getDisplayStatus(booking, now);
  const { opensAt, closesAt } = getScanWindow(booking);

  return (
    <EmptyState
      isCompact
      {...OUTCOME_APPEARANCES[outcome]}
      title={t(`bookings.outcomes.${role}.${outcome}.title`)}
      message={t(`bookings.outcomes.${role}.${outcome}.message`, {
        holdTime: formatTime(booking.holdExpiresAt),
        opensAt: formatTime(opensAt),
        closesAt: formatTime(closesAt),
      })}
    />
  );
}
