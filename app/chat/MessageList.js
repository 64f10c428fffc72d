import { StyleSheet } from 'react-native';

import { AsyncList, EmptyState } from '../../components';
import { SPACING } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useIsOnline } from '../../context/NetworkContext';
import { getCoastDate } from '../../functions/domain/coastTime';
import { useRelativeDates } from '../shared/useRelativeDates';
import { MessageRow } from './MessageRow';
import { MessageSkeleton } from './MessageSkeleton';

// A new message scrolls into view only near the end of the chat, so it does not move older ones that are being read.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function EmptyChat({ isClosed }) {
  const { role } = useAuth();
  const { t } = useLocalization();

  if (isClosed) return <EmptyState icon="chatbubbles-outline" tone="neutral" title={t('chat.emptyClosedTitle')} />;
  return (
    <EmptyState icon="chatbubbles-outline" title={t('chat.emptyTitle')} message={t(`chat.emptyMessages.${role}`)} />
  );
}

export function MessageList({ ref, query, outbox, counterpartName, isClosed, onReport }) {
  const { uid } = useAuth();
  const isOnline = useIsOnline();
  const { formatRelativeDay } = useRelativeDates();
  const messages = [...outbox.messages, ...(query.data ?? [])];

  function renderMessage({ item: message, index }) {
    const previousMessage = messages[index + 1];
    const isFirstOfDay = !previousMessage || getCoastDate(previousMessage.sentAt) !== getCoastDate(message.sentAt);
    return (
      <MessageRow
        id={message.id}
        text={message.text}
        isOwn={message.senderId === uid}
        counterpartName={counterpartName}
        dayLabel={isFirstOfDay ? formatRelativeDay(message.sentAt) : null}
        sentAtMs={message.sentAt.getTime()}
        status={message.status}
        failureReason={message.failureReason}
        canRetry={isOnline && !isClosed}
        onRetry={outbox.retryMessage}
        onDiscard={outbox.discardMessage}
        onReport={onReport}
      />
    );
  }

  return (
    <AsyncList
      ref={ref}
      inverted
      // An unsent message stays visible even if the stored ones have not loaded.
      state={outbox.hasUnsentMessage ? { ...query, status: 'ready' } : query}
      items={messages}
      renderItem={renderMessage}
      skeleton={<MessageSkeleton />}
      empty={<EmptyChat isClosed={isClosed} />}
      refreshControl={undefined}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
