import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, DisabledReason, Row } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { RejectionSheet } from './RejectionSheet';

/** Reject and Approve for the pending document of the `useDocumentReview` state `review`. */
export function DecisionButtons({ provider, review }) {
  const { api } = useServices();
  const { t } = useLocalization();
  const [isRejecting, setIsRejecting] = useState(false);
  const { document, approval } = review;
  const name = provider.displayName;
  const hasMissingDetails = review.needsCertificateDetails && review.certificateForm.hasSubmittedErrors;
  const errorMessage = hasMissingDetails ? t('errors.certificate_details_required') : approval.errorMessage;
  const disabledReason = approval.disabledReason ?? (review.isLoaded ? null : t('verifier.openFirst'));

  function rejectDocument(reason) {
    return api.callFunction('reviewDocument', { documentId: document.id, decision: 'rejected', reason });
  }

  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <DisabledReason reason={disabledReason} />
      <Row gap="sm" align="stretch">
        <Button
          variant="dangerOutline"
          label={t('verifier.reject')}
          disabled={approval.isRunning || Boolean(approval.disabledReason)}
          onPress={() => setIsRejecting(true)}
          style={styles.button}
        />
        <Button
          label={t('verifier.approve')}
          isLoading={approval.isRunning}
          disabled={Boolean(disabledReason)}
          onPress={approval.run}
          style={styles.button}
        />
      </Row>
      <RejectionSheet
        isVisible={isRejecting}
        title={t('verifier.rejection.documentTitle')}
        message={
          provider.verificationStatus === 'verified'
            ? t('verifier.rejection.renewalMessage', { name })
            : t('verifier.rejection.documentMessage', { name })
        }
        confirmLabel={t('verifier.rejection.documentConfirm')}
        onReject={rejectDocument}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
