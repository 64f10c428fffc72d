import { useCallback, useRef, useState } from 'react';

import { useLocalization } from '../../context/LocalizationContext';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { BookingLoader } from '../bookings/BookingLoader';
import { AppScreen } from '../shared/AppScreen';
import { ChatHeader } from './ChatHeader';
import { ChatSheet } from './ChatSheet';
import { ClosedBanner } from './ClosedBanner';
import { Composer } from './Composer';
import { getClosedReason } from './getClosedReason';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';
import { useCounterpart } from './useCounterpart';
import { useMarkThreadRead } from './useMarkThreadRead';
import { useMuteChatNotifications } from './useMuteChatNotifications';
import { useOutbox } from './useOutbox';

function BookingChat({ booking }) {
  const { t } = useLocalization();
  const now = useNow();
  const counterpart = useCounterpart(booking);
  const messages = useQuery('listMessages', { bookingId: booking.id }, { cacheKey: `messages/${booking.id}` });
  const outbox = useOutbox(booking.id, messages.data);
  const listRef = useRef(null);
  const [sheet, setSheet] = useState(null);
  const reportMessage = useCallback((messageId) => setSheet({ name: 'reportMessage', messageId }), []);
  const closedReason = getClosedReason({ booking, counterpart, now });
  const lastReceivedMessage = messages.data?.find(({ senderId }) => senderId === counterpart.id);
  useMarkThreadRead(booking.id, lastReceivedMessage?.sentAt);
  useMuteChatNotifications(booking.id);

  function sendText(text) {
    outbox.sendText(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <ChatHeader
      booking={booking}
      counterpart={counterpart}
      lastReceivedMessageId={lastReceivedMessage?.id}
      onOpenSheet={setSheet}
    />
  );
  const footer = closedReason ? (
    <ClosedBanner
      reason={closedReason}
      counterpartName={counterpart.name}
      onUnblock={() => setSheet({ name: 'unblock' })}
    />
  ) : (
    <Composer recipientName={counterpart.firstName} onSend={sendText} />
  );

  return (
    <AppScreen
      header={header}
      footer={footer}
      offlineHint={closedReason ? null : t('chat.offlineHint')}
      isScrollable={false}
    >
      <MessageList
        ref={listRef}
        query={messages}
        outbox={outbox}
        counterpartName={counterpart.name}
        isClosed={Boolean(closedReason)}
        onReport={reportMessage}
      />
      {sheet ? <ChatSheet sheet={sheet} counterpart={counterpart} onClose={() => setSheet(null)} /> : null}
    </AppScreen>
  );
}

export function ChatScreen({ route }) {
  const { t } = useLocalization();
  return (
    <BookingLoader bookingId={route.params.bookingId} title={t('chat.title')} skeleton={<MessageSkeleton />}>
      {(booking) => <BookingChat booking={booking} />}
    </BookingLoader>
  );
}
