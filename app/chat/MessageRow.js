import { memo } from 'react';

import { Badge, Row, Stack, Text, TextLink } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { MessageBubble } from './MessageBubble';

function FailureActions({ failureReason, canRetry, onRetry, onDiscard }) {
  const { t } = useLocalization();
  return (
    <Stack align="end">
      {failureReason === 'not_allowed' ? (
        <Text role="alert" variant="caption" color="danger" align="end">
          {t('chat.message.refused')}
        </Text>
      ) : null}
      <Row gap="lg">
        <TextLink variant="label" color="textMuted" label={t('common.remove')} onPress={onDiscard} />
        <TextLink variant="label" icon="refresh" label={t('common.retry')} disabled={!canRetry} onPress={onRetry} />
      </Row>
    </Stack>
  );
}

/**
 * Takes primitives, because each snapshot creates new message objects, which would defeat `memo`. `dayLabel` is set for
 * the first message of a day, and `status` and `failureReason` only for a message in the outbox.
 */
export const MessageRow = memo(function MessageRow({
  id,
  text,
  isOwn,
  counterpartName,
  dayLabel,
  sentAtMs,
  status,
  failureReason,
  canRetry,
  onRetry,
  onDiscard,
  onReport,
}) {
  const { t, formatTime } = useLocalization();
  const statusLabels = { sending: t('chat.message.sending'), failed: t('chat.message.failed') };
  const ownVariant = status === 'failed' ? 'failed' : 'own';

  return (
    <Stack gap="xs">
      {dayLabel ? (
        <Row justify="center" padding="xs">
          <Badge label={dayLabel} />
        </Row>
      ) : null}
      <MessageBubble
        variant={isOwn ? ownVariant : 'received'}
        senderName={counterpartName}
        text={text}
        caption={statusLabels[status] ?? formatTime(new Date(sentAtMs))}
        onReport={() => onReport(id)}
      />
      {status === 'failed' ? (
        <FailureActions
          failureReason={failureReason}
          canRetry={canRetry}
          onRetry={() => onRetry({ id, text })}
          onDiscard={() => onDiscard(id)}
        />
      ) : null}
    </Stack>
  );
});
