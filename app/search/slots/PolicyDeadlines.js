import { Icon, Row, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getRefundDeadlines } from '../../../functions/domain/refunds';
import { useNow } from '../../../hooks/useNow';

/** States `policy` as the refund deadlines that are still ahead for a session at `start`. */
export function PolicyDeadlines({ policy, start }) {
  const { t, formatDateTime } = useLocalization();
  const now = useNow();
  const [nextStep, ...laterSteps] = getRefundDeadlines({ policy, start })
    .filter(({ deadline }) => now <= deadline)
    .map(({ refundPercent, deadline }) =>
      t(`payment.policy.refundUntil.${refundPercent}`, { deadline: formatDateTime(deadline) }),
    );

  return (
    <Row accessible gap="sm" align="start">
      <Icon
        name={nextStep ? 'refresh-circle-outline' : 'alert-circle-outline'}
        color={nextStep ? 'success' : 'warning'}
      />
      <Stack flex={1}>
        <Text variant="caption" weight="medium">
          {nextStep ?? t('payment.policy.noRefund')}
        </Text>
        <Text variant="caption" color="textMuted">
          {[...laterSteps, t('profile.offers.providerCancellation')].join(' ')}
        </Text>
      </Stack>
    </Row>
  );
}
