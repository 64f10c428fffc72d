import { StyleSheet, View } from 'react-native';

import { Badge, Row, Stack, Text } from '../../../components';
import { RADII } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useTheme } from '../../../context/ThemeContext';
import { listRefundSteps } from '../../../functions/domain/refunds';

function RefundStep({ step: { refundPercent, refundEgp, deadline }, isCurrent }) {
  const { colors } = useTheme();
  const { t, formatDateTime, formatMoney } = useLocalization();

  return (
    <Row accessible gap="md">
      <View style={[styles.marker, { backgroundColor: isCurrent ? colors.primary : colors.border }]} />
      <Stack flex={1}>
        <Row gap="xs" isWrapping>
          <Text variant="subheading">{t(`bookings.cancel.steps.${refundPercent}`)}</Text>
          {isCurrent ? <Badge tone="info" label={t('bookings.cancel.now')} /> : null}
        </Row>
        <Text variant="caption" color="textMuted">
          {deadline
            ? t('bookings.cancel.until', { deadline: formatDateTime(deadline) })
            : t('bookings.cancel.afterThat')}
        </Text>
      </Stack>
      <Text weight={isCurrent ? 'medium' : 'regular'} align="end">
        {formatMoney(refundEgp)}
      </Text>
    </Row>
  );
}

export function RefundSteps({ booking, currentPercent }) {
  const { t } = useLocalization();
  return (
    <>
      <Text role="heading" variant="subheading">
        {t(`bookings.cancel.policies.${booking.policy}`)}
      </Text>
      {listRefundSteps(booking).map((step) => (
        <RefundStep key={step.refundPercent} step={step} isCurrent={step.refundPercent === currentPercent} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  marker: { alignSelf: 'stretch', width: 4, borderRadius: RADII.pill },
});
