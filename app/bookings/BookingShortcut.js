import { useNavigation } from '@react-navigation/native';

import { Card, Icon, IconTile, Row, Stack, Text } from '../../components';
import { TONES } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useBookingLabels } from './useBookingLabels';

/** A card that opens the payment of a held `booking`, or the ticket of any other. */
export function BookingShortcut({ booking }) {
  const navigation = useNavigation();
  const { t, formatDateTime, formatDetails } = useLocalization();
  const { offerTitle, providerName } = useBookingLabels(booking);
  const { routeName, icon, tone, label } =
    booking.status === 'held'
      ? { routeName: 'Payment', icon: 'timer-outline', tone: 'warning', label: t('bookings.next.hold') }
      : { routeName: 'BookingDetail', icon: 'qr-code-outline', tone: 'info', label: t('bookings.next.session') };

  return (
    <Card padding="md" onPress={() => navigation.navigate(routeName, { bookingId: booking.id })}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={52} />
        <Stack flex={1}>
          <Text variant="small" color={TONES[tone].color}>
            {label}
          </Text>
          <Text variant="subheading">{formatDateTime(booking.start)}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatDetails([offerTitle, providerName])}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
