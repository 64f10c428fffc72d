import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { AsyncList, Banner, EmptyState, Text } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { PersonCard } from './PersonCard';

const WaitlistCard = memo(function WaitlistCard({ providerId }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { t, formatDate } = useLocalization();
  const { status, data: provider } = useQuery('getProvider', { providerId });
  const removal = useAction(() => api.leaveWaitlist(providerId));
  const name = provider?.displayName;
  const fallbackName = t('account.waitlists.unavailable');

  return (
    <PersonCard
      isLoading={status === 'loading'}
      name={name}
      fallbackName={fallbackName}
      photoUrl={provider?.photoUrl}
      caption={provider?.awayUntil && t('profile.away.until', { date: formatDate(provider.awayUntil) })}
      onPress={provider ? () => navigation.navigate('ProviderProfile', { providerId }) : undefined}
      action={{
        label: t('account.waitlists.leave'),
        'aria-label': t('account.waitlists.leaveNamed', { name: name ?? fallbackName }),
        isLoading: removal.isRunning,
        disabled: Boolean(removal.disabledReason),
        onPress: removal.run,
      }}
    >
      {removal.errorMessage ? <Banner tone="danger" message={removal.errorMessage} /> : null}
    </PersonCard>
  );
});

export function WaitlistsScreen({ navigation }) {
  const { uid } = useAuth();
  const { t } = useLocalization();
  const entriesQuery = useQuery('listWaitlistEntries', { riderId: uid });

  return (
    <AppScreen
      header={<BackHeader title={t('account.waitlists.title')} />}
      offlineHint={t('account.waitlists.offlineHint')}
      isScrollable={false}
    >
      <AsyncList
        state={entriesQuery}
        renderItem={({ item }) => <WaitlistCard providerId={item.providerId} />}
        header={entriesQuery.data?.length > 0 ? <Text color="textMuted">{t('account.waitlists.intro')}</Text> : null}
        empty={
          <EmptyState
            icon="hourglass-outline"
            title={t('account.waitlists.emptyTitle')}
            message={t('account.waitlists.emptyMessage')}
            action={{
              label: t('account.waitlists.findCoach'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
            }}
          />
        }
      />
    </AppScreen>
  );
}
