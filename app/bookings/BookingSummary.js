import { StyleSheet } from 'react-native';

import { Cover, Row, Stack, Text } from '../../components';
import { RADII } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useBookingLabels } from './useBookingLabels';

export function BookingSummary({ booking }) {
  const { formatDate, formatDetails, formatList, formatTimeRange } = useLocalization();
  const { offerTitle, providerName, spotName, riderCount } = useBookingLabels(booking);
  const schedule = formatList([formatDate(booking.start), formatTimeRange(booking.start, booking.end)]);

  return (
    <Row gap="md">
      <Cover spotCode={booking.spotCode} style={styles.thumbnail} />
      <Stack flex={1}>
        <Text variant="subheading" numberOfLines={2}>
          {offerTitle}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {formatDetails([providerName, spotName])}
        </Text>
        <Text variant="caption">{formatDetails([schedule, riderCount])}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: RADII.field },
});
