import { getReplacedDocuments, getUploadRefusalReason, MAX_OTHER_DOCUMENTS } from '../domain/verification.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { readVerification } from '../verification/readVerification.js';
import { discardDocument } from './mediaFiles.js';

/** Makes a stored file one of its provider's verification documents. */
export async function attachDocument(dependencies, transaction, { mediaFile, mime }) {
  const { db, clock } = dependencies;
  const { id, userId: providerId, kind, fileKey } = mediaFile;
  const { provider, documents } = await readVerification(dependencies, transaction, providerId);
  const reason = getUploadRefusalReason({ provider, documents, kind });
  if (reason) {
    const message = `provider "${providerId}" cannot upload kind "${kind}": ${reason}`;
    throw new RefusalError(reason, message, { limit: MAX_OTHER_DOCUMENTS });
  }

  for (const document of getReplacedDocuments({ documents, kind })) {
    discardDocument(dependencies, transaction, document);
  }
  transaction.create(db.doc(`documents/${id}`), {
    providerId,
    kind,
    fileKey,
    mime,
    status: 'uploaded',
    uploadedAt: clock.getNow(),
    reviewedBy: null,
    rejectionReason: null,
    certificate: null,
    certificateNumber: null,
  });
}
