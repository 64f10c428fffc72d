import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack, Text, Touchable } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { getBookingActions } from '../../../functions/domain/bookingTransitions';
import { useBookingLabels } from '../../bookings/useBookingLabels';
import { BookingStatusBadge } from '../../shared/BookingStatusBadge';

export const SessionRow = memo(function SessionRow({ booking, now }) {
  const navigation = useNavigation();
  const { t, formatDetails, formatMoney, formatTime } = useLocalization();
  const { riderFirstName, riderCount, offerTitle } = useBookingLabels(booking);
  const isCashOutstanding = getBookingActions({ booking, role: 'pro', now }).includes('recordCash');

  function describeCash() {
    const amount = formatMoney(booking.cashDueEgp);
    if (booking.cashReceived) return t('dashboard.cashReceived', { amount });
    if (isCashOutstanding) return t('dashboard.cashOutstanding', { amount });
    return booking.status === 'confirmed' ? t('dashboard.cashDue', { amount }) : null;
  }

  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })} style={styles.row}>
      <Text variant="subheading" style={styles.time}>
        {formatTime(booking.start)}
      </Text>
      <Stack flex={1} gap="xs">
        <Row gap="xs" justify="between" isWrapping>
          <Text variant="subheading" numberOfLines={2}>
            {formatDetails([riderFirstName, riderCount])}
          </Text>
          <BookingStatusBadge booking={booking} now={now} />
        </Row>
        <Text variant="caption" color={isCashOutstanding ? 'warning' : 'textMuted'}>
          {formatDetails([offerTitle, describeCash()])}
        </Text>
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  time: { flexShrink: 0, minWidth: 46 },
});
