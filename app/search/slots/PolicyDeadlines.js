import { Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getRefundDeadlines } from '../../../functions/domain/refunds';
import { useNow } from '../../../hooks/useNow';
import { FooterNote } from '../../shared/FooterNote';

/** Returns one sentence for each refund deadline of `policy` that is still ahead for a session at `start`. */
function useDeadlineSentences({ policy, start }) {
  const { t, formatDateTime } = useLocalization();
  const now = useNow();
  return getRefundDeadlines({ policy, start })
    .filter(({ deadline }) => now <= deadline)
    .map(({ refundPercent, deadline }) =>
      t(`payment.policy.refundUntil.${refundPercent}`, { deadline: formatDateTime(deadline) }),
    );
}

export function NextDeadline({ policy, start }) {
  const { t } = useLocalization();
  const [sentence] = useDeadlineSentences({ policy, start });
  if (sentence) return <FooterNote icon="refresh-circle-outline" color="success" text={sentence} />;
  return <FooterNote icon="alert-circle-outline" color="warning" text={t('payment.policy.noRefund')} />;
}

export function LaterDeadlines({ policy, start }) {
  const { t } = useLocalization();
  const [, ...sentences] = useDeadlineSentences({ policy, start });
  return (
    <Text variant="caption" color="textMuted">
      {[...sentences, t('profile.offers.providerCancellation')].join(' ')}
    </Text>
  );
}
