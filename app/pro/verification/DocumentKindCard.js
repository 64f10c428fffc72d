import { useState } from 'react';

import { Button, Card, IconTile, Row, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import {
  getReplacedDocuments,
  getSupersededDocuments,
  getUploadRefusalReason,
  MAX_OTHER_DOCUMENTS,
} from '../../../functions/domain/verification';
import { MediaSourceSheet } from '../../shared/MediaSourceSheet';
import { UploadStatus } from '../../shared/UploadStatus';
import { DocumentRow } from './DocumentRow';

const KIND_ICONS = { certificate: 'ribbon-outline', id: 'id-card-outline', other: 'documents-outline' };

function getUploadLabel(t, { documents, kind }) {
  if (getReplacedDocuments({ documents, kind }).length > 0) return t(`verification.replace.${kind}`);
  if (getSupersededDocuments({ documents, kind }).length > 0) return t(`verification.renew.${kind}`);
  return t(`verification.add.${kind}`);
}

/** Those of `documents` that are of `kind`, and the controls of that kind's `useMediaUpload` state `upload`. */
export function DocumentKindCard({ provider, documents, kind, upload }) {
  const { t, formatError } = useLocalization();
  const [isPicking, setIsPicking] = useState(false);
  const refusalReason = getUploadRefusalReason({ provider, documents, kind });
  const uploadLabel = getUploadLabel(t, { documents, kind });

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={KIND_ICONS[kind]} />
        <Stack flex={1}>
          <Text role="heading" variant="subheading">
            {t(`catalog.documentKinds.${kind}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {refusalReason
              ? formatError({ reason: refusalReason, details: { limit: MAX_OTHER_DOCUMENTS } })
              : t(`verification.kindHints.${kind}`)}
          </Text>
        </Stack>
      </Row>
      {documents
        .filter((document) => document.kind === kind)
        .map((document) => (
          <DocumentRow key={document.id} provider={provider} document={document} />
        ))}
      <UploadStatus upload={upload} />
      {refusalReason || upload.isRunning ? null : (
        <Button
          isCompact
          variant="soft"
          icon="cloud-upload-outline"
          label={uploadLabel}
          disabledReason={upload.disabledReason}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking ? (
        <MediaSourceSheet isDocument title={uploadLabel} onPick={upload.run} onClose={() => setIsPicking(false)} />
      ) : null}
    </Card>
  );
}
