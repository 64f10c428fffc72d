import { useRef } from 'react';

import { AsyncContent, Banner, SectionHeader } from '../../../components';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { DOCUMENT_KINDS } from '../../../functions/domain/catalog';
import { isProviderTypeLocked } from '../../../functions/domain/verification';
import { useMediaUpload } from '../../../hooks/useMediaUpload';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { useVerification } from '../../shared/documents/useVerification';
import { CertificateStatus } from './CertificateStatus';
import { DocumentKindCard } from './DocumentKindCard';
import { SavedTypeField } from './SavedTypeField';
import { StatusCard } from './StatusCard';
import { SubmitButton } from './SubmitButton';

function needsSubmission({ provider, documents }) {
  const hasUnsubmittedDocument = documents.some(({ status }) => status === 'uploaded');
  return hasUnsubmittedDocument || ['none', 'rejected'].includes(provider.verificationStatus);
}

export function VerificationScreen() {
  const { uid } = useAuth();
  const { t } = useLocalization();
  const scrollRef = useRef(null);
  const verification = useVerification(uid);
  const uploads = {
    certificate: useMediaUpload('certificate'),
    id: useMediaUpload('id'),
    other: useMediaUpload('other'),
  };
  const { provider, documents } = verification.data;

  const footer = verification.status === 'ready' && needsSubmission({ provider, documents }) && (
    <SubmitButton
      provider={provider}
      documents={documents}
      isUploading={Object.values(uploads).some((upload) => upload.isRunning)}
      onSubmitted={() => scrollRef.current?.scrollTo({ y: 0 })}
    />
  );

  return (
    <AppScreen
      header={
        <BackHeader
          title={t('verification.title')}
          subtitle={provider && t(`catalog.providerTypes.${provider.type}`)}
        />
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      <AsyncContent state={verification}>
        {() => (
          <>
            <StatusCard provider={provider} />
            {provider.verificationStatus === 'verified' && provider.certificate ? (
              <CertificateStatus provider={provider} />
            ) : null}
            {isProviderTypeLocked(provider) ? null : <SavedTypeField type={provider.type} />}
            <SectionHeader title={t('verification.documents')} />
            {DOCUMENT_KINDS.map((kind) => (
              <DocumentKindCard
                key={kind}
                provider={provider}
                documents={documents}
                kind={kind}
                upload={uploads[kind]}
              />
            ))}
            <Banner tone="neutral" icon="lock-closed-outline" message={t('verification.privacy')} />
          </>
        )}
      </AsyncContent>
    </AppScreen>
  );
}
