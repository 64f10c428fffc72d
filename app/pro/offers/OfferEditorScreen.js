import { AsyncContent, EmptyState, Skeleton, SkeletonGroup } from '../../../components';
import { RADII } from '../../../constants/theme';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { OfferForm } from './OfferForm';

function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={60} radius={RADII.field} />
      <Skeleton height={132} radius={RADII.field} />
      <Skeleton height={300} radius={RADII.card} />
    </SkeletonGroup>
  );
}

export function OfferEditorScreen({ navigation, route }) {
  const { offerId, sourceOfferId } = route.params ?? {};
  const { uid: providerId } = useAuth();
  const { t } = useLocalization();
  const requestedOfferId = offerId ?? sourceOfferId;
  // Not cached: a form that started from a stale copy would overwrite newer values.
  const offerQuery = useQuery('getOffer', requestedOfferId && { offerId: requestedOfferId });
  const state = combineQueries({
    provider: useQuery('getProvider', { providerId }),
    offers: useQuery('listActiveOffers', { providerId }),
    ...(requestedOfferId && { offer: offerQuery }),
  });
  const header = <BackHeader title={offerId ? t('offers.editor.title') : t('offers.create')} />;

  if (state.status === 'ready') return <OfferForm header={header} {...state.data} isNew={!offerId} />;
  return (
    <AppScreen header={header}>
      {offerQuery.error?.reason === 'not_allowed' ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('offers.editor.missing.title')}
          message={t('offers.editor.missing.message')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      ) : (
        <AsyncContent state={state} skeleton={<FormSkeleton />} />
      )}
    </AppScreen>
  );
}
