import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { getActionRefusalReason } from '../../functions/domain/bookingTransitions';
import { useNow } from '../../hooks/useNow';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { SuccessMessage } from '../shared/SuccessMessage';
import { BookingLoader } from './BookingLoader';
import { ReviewForm } from './ReviewForm';

function BookingReview({ booking }) {
  const navigation = useNavigation();
  const { t, formatError } = useLocalization();
  const now = useNow();
  const reason = getActionRefusalReason({ action: 'review', booking, role: 'rider', now });
  if (!reason) return <ReviewForm booking={booking} />;

  return (
    <AppScreen header={<BackHeader />} footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      {booking.isReviewed ? (
        <SuccessMessage title={t('reviews.published.title')} message={t('reviews.published.message')} />
      ) : (
        <EmptyState icon="star-outline" tone="neutral" title={t('reviews.closed')} message={formatError({ reason })} />
      )}
    </AppScreen>
  );
}

export function ReviewFormScreen({ route }) {
  const { t } = useLocalization();
  return (
    <BookingLoader bookingId={route.params.bookingId} title={t('reviews.title')}>
      {(booking) => <BookingReview booking={booking} />}
    </BookingLoader>
  );
}
