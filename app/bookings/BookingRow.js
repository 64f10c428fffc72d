import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Card, Divider, Row, Text } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { BookingStatusBadge } from '../shared/BookingStatusBadge';
import { BookingSummary } from './BookingSummary';
import { listRiderActions } from './listRiderActions';
import { useBookingAmounts } from './useBookingAmounts';

export const BookingRow = memo(function BookingRow({ booking, now }) {
  const navigation = useNavigation();
  const { t, formatDetails } = useLocalization();
  const latestAmount = useBookingAmounts(booking, now).at(-1);
  const amountText = latestAmount && formatDetails([latestAmount.label, latestAmount.amount]);
  const canReview = listRiderActions(booking, now).includes('review');

  return (
    <Card gap="md" onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <BookingSummary booking={booking} />
      <Divider />
      <Row gap="sm" justify="between" isWrapping>
        <BookingStatusBadge booking={booking} now={now} />
        <Text variant="caption" weight="medium" color={canReview ? 'primary' : 'textMuted'}>
          {canReview ? t('reviews.title') : amountText}
        </Text>
      </Row>
    </Card>
  );
});
