import { Badge } from '../../components';
import { useAuth } from '../../context/AuthContext';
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

/** A rider's goal is the confirmation; a provider's is the check-in. */
const PROVIDER_STATUS_TONES = { ...STATUS_TONES, confirmed: 'info', checked_in: 'success' };

export function BookingStatusBadge({ booking, now }) {
  const { role } = useAuth();
  const { t } = useLocalization();
  const status = getDisplayStatus(booking, now);
  const tones = role === 'pro' ? PROVIDER_STATUS_TONES : STATUS_TONES;
  return <Badge tone={tones[status]} label={t(`catalog.bookingStatuses.${status}`)} />;
}
