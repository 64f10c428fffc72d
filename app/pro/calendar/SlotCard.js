import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Icon, ListCard, Row, Stack, Text, Touchable } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useBookingLabels } from '../../bookings/useBookingLabels';
import { BookingStatusBadge } from '../../shared/BookingStatusBadge';

const STATUS_TONES = { open: 'success', slot_full: 'info', slot_closed: 'danger', provider_away: 'warning' };

function RiderRow({ booking, now }) {
  const navigation = useNavigation();
  const { formatDetails } = useLocalization();
  const { riderFirstName, riderCount } = useBookingLabels(booking);

  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })} style={styles.row}>
      <Avatar name={booking.riderName} size={28} />
      <Row flex={1} gap="xs" justify="between" isWrapping>
        <Text numberOfLines={2}>{formatDetails([riderFirstName, riderCount])}</Text>
        <BookingStatusBadge booking={booking} now={now} />
      </Row>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

function SlotSummary({ slot: { start, end, status, offer, booked, capacity, closedAt } }) {
  const { t, formatDetails, formatTimeRange } = useLocalization();
  const occupancy =
    capacity > 0 ? t('calendar.slot.occupancy', { booked, count: capacity }) : t('calendar.slot.noPlaces');

  return (
    <Stack flex={1} gap="xs">
      <Row gap="xs" justify="between" isWrapping>
        <Text variant="subheading">{formatTimeRange(start, end)}</Text>
        {status === 'slot_started' ? null : (
          <Badge tone={STATUS_TONES[status]} label={t(`calendar.slot.statuses.${status}`)} />
        )}
      </Row>
      <Text variant="caption" color="textMuted">
        {formatDetails([offer.title, !closedAt && occupancy])}
      </Text>
    </Stack>
  );
}

/** `dayBookings` is undefined until it has loaded. A slot that has started can no longer be edited. */
export const SlotCard = memo(function SlotCard({ slot, dayBookings = [], now, onEdit }) {
  const { t } = useLocalization();
  const bookings = dayBookings.filter(({ slotId }) => slotId === slot.id);

  return (
    <ListCard>
      {slot.start > now ? (
        <Touchable accessibilityHint={t('common.edit')} onPress={() => onEdit(slot)} style={styles.row}>
          <SlotSummary slot={slot} />
          <Icon name="create-outline" size={18} color="textMuted" />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          <SlotSummary slot={slot} />
        </View>
      )}
      {bookings.map((booking) => (
        <RiderRow key={booking.id} booking={booking} now={now} />
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
