import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Divider, IconButton, Row, Stack, Text } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { isDocumentRemovable } from '../../../functions/domain/verification';
import { FullScreenDocument } from '../../shared/documents/FullScreenDocument';
import { RemoveDocumentSheet } from './RemoveDocumentSheet';

const STATUS_TONES = { uploaded: 'info', pending: 'warning', approved: 'success', rejected: 'danger' };

export function DocumentRow({ provider, document }) {
  const { t, formatDateWithYear, formatDetails } = useLocalization();
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const labelParams = { document: t(`catalog.documentKinds.${document.kind}`) };
  const fileType = document.mime === 'application/pdf' ? t('verification.pdfFile') : t('verification.photoFile');
  // The status card already shows the provider's reason.
  const hasOwnReason = document.status === 'rejected' && document.rejectionReason !== provider.rejectionReason;

  return (
    <>
      <Divider />
      <Row style={styles.row}>
        <Stack flex={1} gap="xs" align="start">
          <Badge tone={STATUS_TONES[document.status]} label={t(`verification.documentStatuses.${document.status}`)} />
          <Text variant="caption" color="textMuted">
            {formatDetails([formatDateWithYear(document.uploadedAt), fileType])}
          </Text>
        </Stack>
        <IconButton
          icon="eye-outline"
          color="primary"
          label={t('verification.viewDocument', labelParams)}
          onPress={() => setOpenModal('viewer')}
        />
        {isDocumentRemovable(document) ? (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('verification.removeDocument', labelParams)}
            onPress={() => setOpenModal('removal')}
          />
        ) : null}
      </Row>
      {hasOwnReason ? (
        <Text isUserText variant="label" color="danger">
          {document.rejectionReason}
        </Text>
      ) : null}
      {openModal === 'viewer' ? <FullScreenDocument document={document} onClose={closeModal} /> : null}
      {openModal === 'removal' ? <RemoveDocumentSheet documentId={document.id} onClose={closeModal} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -SPACING.sm },
});
