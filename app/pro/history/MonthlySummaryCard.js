import { Card, Divider, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { SessionFigures } from '../dashboard/SessionFigures';

export function MonthlySummaryCard({ summary: { sessionCount, riderCount, cashReceivedEgp, cashOutstandingEgp } }) {
  const { t, formatMoney } = useLocalization();
  return (
    <Card gap="md">
      <Stack accessible>
        <Text variant="label" color="textMuted" align="center">
          {t('dashboard.history.cashReceived')}
        </Text>
        <Text variant="title" align="center">
          {formatMoney(cashReceivedEgp)}
        </Text>
      </Stack>
      <Divider />
      <SessionFigures sessionCount={sessionCount} riderCount={riderCount} cashToCollectEgp={cashOutstandingEgp} />
      <Text variant="caption" color="textMuted" align="center">
        {t('dashboard.history.explanation')}
      </Text>
    </Card>
  );
}
