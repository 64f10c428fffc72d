import { memo } from 'react';

import { AsyncList, EmptyState, Text } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { PersonCard } from './PersonCard';
import { useUserQuery } from './useUserQuery';

/** In screen heights. Each rendered row reads up to two documents. */
const RENDER_WINDOW_SIZE = 3;

/** Only its owner can read a user document, so the name comes from a shared chat, or else from the public profile. */
function useCounterpartName(counterpartId) {
  const { uid } = useAuth();
  const threadQuery = useQuery('findCounterpartThread', { userId: uid, counterpartId });
  const hasNoThread = threadQuery.data?.length === 0;
  const providerQuery = useQuery('getProvider', hasNoThread && { providerId: counterpartId });

  return hasNoThread
    ? { status: providerQuery.status, name: providerQuery.data?.displayName }
    : { status: threadQuery.status, name: threadQuery.data?.[0].counterpartName };
}

const BlockedUserCard = memo(function BlockedUserCard({ userId }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const counterpart = useCounterpartName(userId);
  const removal = useAction(() => api.unblockUser(userId));
  const name = counterpart.name ?? t('account.blocked.unknownName');

  return (
    <PersonCard
      isLoading={counterpart.status === 'loading'}
      name={name}
      removal={removal}
      buttonProps={{ label: t('account.blocked.unblock'), 'aria-label': t('account.blocked.unblockNamed', { name }) }}
    />
  );
});

export function BlockedUsersScreen() {
  const { t } = useLocalization();
  const userQuery = useUserQuery();
  const blockedUserIds = userQuery.data?.blockedUserIds ?? [];

  return (
    <AppScreen
      header={<BackHeader title={t('account.blocked.title')} />}
      offlineHint={t('account.offlineHint')}
      isScrollable={false}
    >
      <AsyncList
        state={userQuery}
        items={blockedUserIds}
        keyExtractor={(userId) => userId}
        renderItem={({ item }) => <BlockedUserCard userId={item} />}
        windowSize={RENDER_WINDOW_SIZE}
        header={blockedUserIds.length > 0 ? <Text color="textMuted">{t('account.blocked.intro')}</Text> : null}
        empty={
          <EmptyState
            icon="happy-outline"
            title={t('account.blocked.emptyTitle')}
            message={t('account.blocked.emptyMessage')}
          />
        }
      />
    </AppScreen>
  );
}
