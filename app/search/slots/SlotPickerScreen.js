import { AsyncContent, EmptyState } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { SlotPicker } from './SlotPicker';
import { SlotPickerSkeleton } from './SlotPickerSkeleton';

export function SlotPickerScreen({ navigation, route }) {
  const { providerId, offerId, date, riders } = route.params;
  const { t } = useLocalization();
  const query = combineQueries({
    provider: useQuery('getProvider', { providerId }),
    offer: useQuery('getOffer', { offerId }),
  });
  const isUnavailable = query.error?.reason === 'not_allowed' || query.data.offer?.active === false;

  if (query.status === 'ready' && !isUnavailable) {
    return <SlotPicker {...query.data} initialDate={date} initialRiders={riders} />;
  }
  return (
    <AppScreen header={<BackHeader title={t('profile.chooseDate')} />}>
      {isUnavailable ? (
        <EmptyState
          icon="calendar-outline"
          tone="neutral"
          title={t('payment.slots.withdrawn.title')}
          message={t('payment.slots.withdrawn.message')}
          action={{ label: t('bookings.findCoach'), onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }) }}
        />
      ) : (
        <AsyncContent state={query} skeleton={<SlotPickerSkeleton />} />
      )}
    </AppScreen>
  );
}
