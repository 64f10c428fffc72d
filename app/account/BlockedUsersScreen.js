import { memo, useState } from 'react';

import { AsyncList, EmptyState, Text } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useQuery } from '../../hooks/useQuery';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { BlockUserSheet } from '../shared/BlockUserSheet';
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

const BlockedUserCard = memo(function BlockedUserCard({ userId, onUnblock }) {
  const { t } = useLocalization();
  const { status, name } = useCounterpartName(userId);
  const fallbackName = t('account.blocked.unknownName');
  const person = { userId, name: name ?? fallbackName };

  return (
    <PersonCard
      isLoading={status === 'loading'}
      name={name}
      fallbackName={fallbackName}
      action={{
        label: t('common.blocking.actions.unblock'),
        'aria-label': t('account.blocked.unblockNamed', { name: person.name }),
        onPress: () => onUnblock(person),
      }}
    />
  );
});

export function BlockedUsersScreen() {
  const { t } = useLocalization();
  const userQuery = useUserQuery();
  const [selectedPerson, setSelectedPerson] = useState(null);
  const blockedUserIds = userQuery.data?.blockedUserIds ?? [];

  return (
    <AppScreen
      header={<BackHeader title={t('account.blocked.title')} />}

      isScrollable={false}
    >
      <AsyncList
        state={userQuery}
        items={blockedUserIds}
        keyExtractor={(userId) => userId}
        renderItem={({ item }) => <BlockedUserCard userId={item} onUnblock={setSelectedPerson} />}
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
      {selectedPerson ? (
        <BlockUserSheet {...selectedPerson} operation="unblock" onClose={() => setSelectedPerson(null)} />
      ) : null}
    </AppScreen>
  );
}
