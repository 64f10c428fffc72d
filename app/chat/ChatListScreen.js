import { AsyncList, Header } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useQuery } from '../../hooks/useQuery';
import { AppScreen } from '../shared/AppScreen';
import { EmptyInbox } from '../shared/EmptyInbox';
import { SignInPrompt } from '../shared/SignInPrompt';
import { useRelativeDates } from '../shared/useRelativeDates';
import { ThreadCard } from './ThreadCard';

function ThreadList() {
  const { uid, role } = useAuth();
  const { t, formatDateTime, formatDetails } = useLocalization();
  const { formatTimeOrDay } = useRelativeDates();
  const threads = useQuery('listChatThreads', { userId: uid }, { cacheKey: 'chatThreads' });

  function renderThread({ item: thread }) {
    return (
      <ThreadCard
        bookingId={thread.bookingId}
        counterpartName={thread.counterpartName}
        sessionLabel={formatDetails([formatDateTime(thread.start), thread.offerTitle])}
        preview={thread.lastMessage?.text.replace(/\s+/g, ' ') ?? t('chat.list.noMessages')}
        isOwnPreview={thread.lastMessage?.senderId === uid}
        timeLabel={formatTimeOrDay(thread.updatedAt)}
        unreadCount={thread.unreadCount}
      />
    );
  }

  return (
    <AsyncList
      state={threads}
      renderItem={renderThread}
      empty={
        <EmptyInbox
          icon="chatbubbles-outline"
          title={t('chat.list.emptyTitle')}
          message={t(`chat.list.emptyMessages.${role}`)}
        />
      }
    />
  );
}

export function ChatListScreen() {
  const { role } = useAuth();
  const { t } = useLocalization();

  return (
    <AppScreen header={<Header isLarge title={t('common.tabs.chats')} />} isScrollable={!role}>
      {role ? (
        <ThreadList />
      ) : (
        <SignInPrompt icon="chatbubbles-outline" title={t('chat.guest.title')} message={t('chat.guest.message')} />
      )}
    </AppScreen>
  );
}
