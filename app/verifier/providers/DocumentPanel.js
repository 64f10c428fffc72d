import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner, KeyValueRow, ListCard } from '../../../components';
import { RADII } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { DocumentPreview } from '../../shared/documents/DocumentPreview';
import { FullScreenDocument } from '../../shared/documents/FullScreenDocument';

// The preview scrolls its own pages, so a small phone needs room around it to scroll the screen.
const PREVIEW_HEIGHT_RATIO = 0.35;

/** A document, and the decision on it once there is one. */
export function DocumentPanel({ document, onLoad }) {
  const { t, formatDateWithYear, isolateLtr } = useLocalization();
  const { height: windowHeight } = useWindowDimensions();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const { status, rejectionReason, certificate, certificateNumber } = document;

  return (
    <>
      <DocumentPreview
        document={document}
        onLoad={onLoad}
        onExpand={() => setIsFullScreen(true)}
        style={[styles.preview, { minHeight: windowHeight * PREVIEW_HEIGHT_RATIO }]}
      />
      {status === 'approved' ? <Banner tone="success" message={t('verifier.documentApproved')} /> : null}
      {status === 'rejected' ? (
        <Banner tone="danger" title={t('verifier.documentRejected')} message={rejectionReason} isUserText />
      ) : null}
      {certificate ? (
        <ListCard>
          <KeyValueRow label={t('verifier.certificate.issuer')} value={certificate.issuer} />
          <KeyValueRow label={t('verifier.certificate.number')} value={isolateLtr(certificateNumber)} />
          <KeyValueRow label={t('verifier.certificate.expiresOn')} value={formatDateWithYear(certificate.expiresOn)} />
        </ListCard>
      ) : null}
      {isFullScreen ? <FullScreenDocument document={document} onClose={() => setIsFullScreen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADII.card },
});
