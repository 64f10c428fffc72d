import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Card, Divider, Row, Stack, Text } from '../../../components';
import { SPACING, TICKET_GRADIENT } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useTheme } from '../../../context/ThemeContext';
import { SEAT_OCCUPYING_STATUSES } from '../../../functions/domain/bookingTransitions';
import { useBookingAmounts } from '../useBookingAmounts';
import { useBookingLabels } from '../useBookingLabels';

function AmountLine({ label, caption, amount, color }) {
  return (
    <Row accessible gap="md">
      <Stack flex={1}>
        <Text weight="medium" color={color}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </Stack>
      <Text variant="heading" color={color} align="end">
        {amount}
      </Text>
    </Row>
  );
}

/** The booking's session above `children`, and its amounts below. */
export function Ticket({ booking, now, counterpartName, children }) {
  const { colors } = useTheme();
  const { formatDateTime, formatDetails } = useLocalization();
  const { offerTitle, riderCount } = useBookingLabels(booking);
  const amounts = useBookingAmounts(booking, now);
  // A cancelled or expired booking must not look like a valid ticket at a glance.
  const { gradient, textColor } = SEAT_OCCUPYING_STATUSES.includes(booking.status)
    ? { gradient: TICKET_GRADIENT, textColor: 'onImage' }
    : { gradient: [colors.border, colors.surfaceMuted], textColor: 'text' };

  return (
    <Card padding="none">
      <LinearGradient colors={gradient} start={{ x: 0, y: 0.3 }} end={{ x: 1, y: 0.7 }} style={styles.header}>
        <Text role="heading" variant="heading" color={textColor}>
          {formatDateTime(booking.start)}
        </Text>
        <Text color={textColor}>{formatDetails([offerTitle, counterpartName, riderCount])}</Text>
      </LinearGradient>
      {children}
      {amounts.length > 0 ? (
        <>
          <Divider isDashed />
          <Stack gap="md" style={styles.amounts}>
            {amounts.map((line) => (
              <AmountLine key={line.label} {...line} />
            ))}
          </Stack>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg },
  amounts: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
