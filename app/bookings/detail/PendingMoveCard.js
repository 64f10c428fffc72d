import { Card, IconTile, Row, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ActionButton } from '../../shared/ActionButton';

export function PendingMoveCard({ booking, request }) {
  const { api } = useServices();
  const { t, formatDateTime, formatMoney } = useLocalization();
  const { newStart, newOfferTitle, newTotalEgp, expiresAt } = request;
  const withdrawal = useAction(() => api.callFunction('withdrawReschedule', { rescheduleRequestId: request.id }));
  const hasNewTerms = newOfferTitle !== booking.offerTitle || newTotalEgp !== booking.totalEgp;

  return (
    <Card gap="md">
      <Row gap="md" align="start">
        <IconTile icon="swap-horizontal" tone="warning" />
        <Stack flex={1}>
          <Text variant="small" color="warning">
            {t('bookings.move.pendingTitle')}
          </Text>
          <Text variant="subheading">{formatDateTime(newStart)}</Text>
          {hasNewTerms ? (
            <Text variant="caption">
              {t('bookings.move.newTerms', { offerTitle: newOfferTitle, amount: formatMoney(newTotalEgp) })}
            </Text>
          ) : null}
          <Text variant="caption" color="textMuted">
            {t('bookings.move.pendingMessage', { deadline: formatDateTime(expiresAt) })}
          </Text>
        </Stack>
      </Row>
      <ActionButton action={withdrawal} variant="secondary" isCompact label={t('bookings.move.withdraw')} />
    </Card>
  );
}
