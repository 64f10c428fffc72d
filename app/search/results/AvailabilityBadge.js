import { Badge } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

export function AvailabilityBadge({ result: { listing, isAway, nextOpenDate } }) {
  const { t, formatDate } = useLocalization();

  if (isAway) {
    const label = t('profile.away.until', { date: formatDate(listing.awayUntil) });
    return <Badge isOnImage tone="warning" icon="airplane-outline" label={label} />;
  }
  if (nextOpenDate) {
    const label = t('search.card.nextDate', { date: formatDate(nextOpenDate) });
    return <Badge isOnImage tone="success" icon="time-outline" label={label} />;
  }
  return <Badge isOnImage icon="calendar-outline" label={t('search.card.noOpenDates')} />;
}
