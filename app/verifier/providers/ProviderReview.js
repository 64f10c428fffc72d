import { useEffect, useRef } from 'react';

import { Banner, Card, EmptyState } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { hasPendingDocument } from '../../../functions/domain/verification';
import { AppScreen } from '../../shared/AppScreen';
import { UnsavedChangesGuard } from '../../shared/UnsavedChangesGuard';
import { CertificateFields } from './CertificateFields';
import { DecisionButtons } from './DecisionButtons';
import { DocumentPanel } from './DocumentPanel';
import { DocumentTabs } from './DocumentTabs';
import { ProviderFacts } from './ProviderFacts';
import { ProviderHistory } from './ProviderHistory';
import { RejectProviderButton } from './RejectProviderButton';
import { ReviewHeader } from './ReviewHeader';
import { TickCard } from './TickCard';
import { useDocumentReview } from './useDocumentReview';
import { useTick } from './useTick';

export function ProviderReview({ provider, documents }) {
  const { t } = useLocalization();
  const scrollRef = useRef(null);
  const tick = useTick(provider);
  const review = useDocumentReview({ documents, onLastApproval: tick.grantIfRequested });
  const { document, certificateForm } = review;
  const hasPendingCertificate = hasPendingDocument(documents.filter(({ kind }) => kind === 'certificate'));

  // Brings the outcome of a decision, and the next document to decide on, into view.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [document?.id, provider.verificationStatus]);

  return (
    <AppScreen
      scrollRef={scrollRef}
      header={<ReviewHeader provider={provider} />}
      // The key keeps a reason that was typed for one document from being sent for the next.
      footer={review.isPending ? <DecisionButtons key={document.id} provider={provider} review={review} /> : null}
    >
      {provider.rejectionReason ? (
        <Banner tone="danger" title={t('verifier.rejection.reason')} message={provider.rejectionReason} isUserText />
      ) : null}
      {document ? (
        <>
          <DocumentTabs documents={documents} selectedId={document.id} onSelect={review.selectDocument} />
          <DocumentPanel document={document} onLoad={review.markLoaded} />
        </>
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon="documents-outline"
            title={t('verifier.noDocuments.title')}
            message={t('verifier.noDocuments.message')}
          />
        </Card>
      )}
      {review.needsCertificateDetails ? <CertificateFields form={certificateForm} /> : null}
      <TickCard provider={provider} tick={tick} />
      <ProviderFacts provider={provider} />
      <ProviderHistory providerId={provider.id} />
      {provider.verificationStatus === 'verified' ? <RejectProviderButton provider={provider} /> : null}
      {hasPendingCertificate ? <UnsavedChangesGuard form={certificateForm} /> : null}
    </AppScreen>
  );
}
