import { AsyncContent, CardSkeleton, EmptyState } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { useVerification } from '../../shared/documents/useVerification';
import { ProviderReview } from './ProviderReview';

export function DocumentReviewScreen({ navigation, route }) {
  const { t } = useLocalization();
  const verification = useVerification(route.params.providerId);
  const { provider, documents } = verification.data;

  if (verification.status === 'ready' && provider) {
    const submittedDocuments = documents.filter(({ status }) => status !== 'uploaded');
    return <ProviderReview provider={provider} documents={submittedDocuments} />;
  }

  return (
    <AppScreen header={<BackHeader title={t('verifier.title')} />}>
      <AsyncContent state={verification} skeleton={<CardSkeleton />}>
        {() => (
          <EmptyState
            icon="person-remove-outline"
            title={t('verifier.missing.title')}
            message={t('verifier.missing.message')}
            action={{
              label: t('verifier.showWaiting'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Providers' }),
            }}
          />
        )}
      </AsyncContent>
    </AppScreen>
  );
}
