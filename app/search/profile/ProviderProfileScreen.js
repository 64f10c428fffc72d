import { AsyncContent, EmptyState } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { ProfileContent } from './ProfileContent';
import { ProfileSkeleton } from './ProfileSkeleton';

export function ProviderProfileScreen({ navigation, route }) {
  const { providerId } = route.params;
  const { t } = useLocalization();
  const profileQuery = combineQueries({
    provider: useQuery('getProvider', { providerId }, { cacheKey: `profiles/${providerId}` }),
    offers: useQuery('listActiveOffers', { providerId }, { cacheKey: `profileOffers/${providerId}` }),
  });
  // The rules refuse a missing or unverified provider. A verifier may read any, and gets null for a missing one.
  const isUnavailable = profileQuery.error?.reason === 'not_allowed' || profileQuery.data.provider === null;

  if (profileQuery.status === 'ready' && !isUnavailable) return <ProfileContent {...profileQuery.data} />;
  return (
    <AppScreen header={<BackHeader />}>
      {isUnavailable ? (
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title={t('profile.unavailable.title')}
          message={t('profile.unavailable.message')}
          action={{ label: t('profile.unavailable.action'), onPress: navigation.goBack }}
        />
      ) : (
        <AsyncContent state={profileQuery} skeleton={<ProfileSkeleton />} />
      )}
    </AppScreen>
  );
}
