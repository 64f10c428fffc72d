import { Badge } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { getDisplayStatus } from '../../functions/domain/displayStatus';

const STATUS_TONES = {
  held: 'warning',
  confirmed: 'success',
  checked_in: 'info',
  completed: 'neutral',
  cancelled_rider: 'danger',
  cancelled_pro: 'danger',
  no_show: 'warning',
  not_checked_in: 'warning',
  expired: 'neutral',
};

export function BookingStatusBadge({ booking, now }) {
  const { t } = useLocalization();
  const status = getDisplayStatus(booking, now);
  return <Badge tone={STATUS_TONES[status]} label={t(`catalog.bookingStatuses.${status}`)} />;
}
