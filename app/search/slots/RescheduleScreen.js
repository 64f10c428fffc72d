import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AsyncContent, EmptyState } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';
import { BookingLoader } from '../../bookings/BookingLoader';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { OfferField } from './OfferField';
import { RescheduleForm } from './RescheduleForm';
import { SlotPickerSkeleton } from './SlotPickerSkeleton';

function OfferSelection({ booking, provider, offers }) {
  const [offerId, setOfferId] = useState(booking.offerId);
  const offer = offers.find(({ id }) => id === offerId) ?? offers[0];

  return (
    <RescheduleForm
      key={offer.id}
      booking={booking}
      provider={provider}
      offer={offer}
      offerField={<OfferField booking={booking} offers={offers} selectedOffer={offer} onSelect={setOfferId} />}
    />
  );
}

function BookingReschedule({ booking }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { providerId } = booking;
  const query = combineQueries({
    provider: useQuery('getProvider', providerId && { providerId }),
    offers: useQuery('listActiveOffers', providerId && { providerId }),
  });
  const isUnavailable = !providerId || query.error?.reason === 'not_allowed' || query.data.offers?.length === 0;

  if (query.status === 'ready' && !isUnavailable) return <OfferSelection booking={booking} {...query.data} />;
  return (
    <AppScreen header={<BackHeader title={t('bookings.actions.requestMove')} />}>
      {isUnavailable ? (
        <EmptyState
          icon="calendar-outline"
          tone="neutral"
          title={t('bookings.move.unavailable.title')}
          message={t('bookings.move.unavailable.message')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      ) : (
        <AsyncContent state={query} skeleton={<SlotPickerSkeleton />} />
      )}
    </AppScreen>
  );
}

export function RescheduleScreen({ route }) {
  const { t } = useLocalization();
  return (
    <BookingLoader bookingId={route.params.bookingId} title={t('bookings.actions.requestMove')}>
      {(booking) => <BookingReschedule booking={booking} />}
    </BookingLoader>
  );
}
