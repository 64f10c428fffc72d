import { AsyncContent, Header, Skeleton, SkeletonGroup } from '../../../components';
import { RADII } from '../../../constants/theme';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { useOwnOffers } from '../offers/useOwnOffers';
import { useOwnProvider } from '../useOwnProvider';
import { ProviderCalendar } from './ProviderCalendar';

function CalendarSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={330} radius={RADII.card} />
      <Skeleton width="40%" height={26} />
      <Skeleton height={72} radius={RADII.card} />
      <Skeleton height={72} radius={RADII.card} />
    </SkeletonGroup>
  );
}

export function CalendarScreen() {
  const { uid: providerId } = useAuth();
  const { t } = useLocalization();
  const state = combineQueries({
    provider: useOwnProvider(),
    offers: useOwnOffers(),
    slots: useQuery('findAnySlot', { providerId }, { cacheKey: 'anySlot' }),
  });
  const { provider, offers, slots } = state.data;

  if (state.status === 'ready') {
    return <ProviderCalendar provider={provider} offers={offers} hasSlots={slots.length > 0} />;
  }
  return (
    <AppScreen header={<Header isLarge title={t('common.tabs.calendar')} />}>
      <AsyncContent state={state} skeleton={<CalendarSkeleton />} />
    </AppScreen>
  );
}
