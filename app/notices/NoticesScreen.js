import { StyleSheet } from 'react-native';

import { AsyncList, Banner, Header, IconButton } from '../../components';
import { SPACING } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { EmptyInbox } from '../shared/EmptyInbox';
import { SignInPrompt } from '../shared/SignInPrompt';
import { useRelativeDates } from '../shared/useRelativeDates';
import { NoticeCard } from './NoticeCard';
import { useOpenNotice } from './useOpenNotice';
import { useUnreadNoticeCount } from './useUnreadNoticeCount';

/** The screen is the root of a tab for riders and guests, and a stack screen for professionals. */
function NoticesHeader({ markAllAction }) {
  const { role } = useAuth();
  const { t } = useLocalization();
  const unreadCount = useUnreadNoticeCount();
  const title = t('notices.title');
  const markAllButton = unreadCount ? (
    <IconButton
      variant="soft"
      icon="checkmark-done"
      label={t('notices.markAllRead')}
      disabled={markAllAction.isRunning || Boolean(markAllAction.disabledReason)}
      accessibilityHint={markAllAction.disabledReason}
      onPress={markAllAction.run}
    />
  ) : null;

  if (role === 'pro') return <BackHeader title={title} trailing={markAllButton} />;
  return <Header isLarge title={title} trailing={markAllButton} />;
}

function NoticeList() {
  const { uid, role } = useAuth();
  const { t } = useLocalization();
  const { formatRelativeDateTime } = useRelativeDates();
  const notices = useQuery('listNotices', { userId: uid }, { cacheKey: 'notices' });
  const openNotice = useOpenNotice();

  function renderCard({ item: notice }) {
    return <NoticeCard notice={notice} timeLabel={formatRelativeDateTime(notice.createdAt)} onOpen={openNotice} />;
  }

  return (
    <AsyncList
      state={notices}
      renderItem={renderCard}
      empty={
        <EmptyInbox
          icon="notifications-outline"
          title={t('notices.emptyTitle')}
          message={t(`notices.emptyMessages.${role}`)}
        />
      }
    />
  );
}

export function NoticesScreen() {
  const { api } = useServices();
  const { role } = useAuth();
  const { t } = useLocalization();
  const markAllAction = useAction(api.markAllNoticesRead);

  return (
    <AppScreen header={<NoticesHeader markAllAction={markAllAction} />} isScrollable={!role}>
      {markAllAction.error ? <Banner tone="danger" message={markAllAction.errorMessage} style={styles.error} /> : null}
      {role ? (
        <NoticeList />
      ) : (
        <SignInPrompt
          icon="notifications-outline"
          title={t('notices.guest.title')}
          message={t('notices.guest.message')}
        />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
