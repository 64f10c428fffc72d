import { isDocumentRemovable } from '../domain/verification.js';
import { deleteDiscardedFiles, discardDocument } from '../media/mediaFiles.js';
import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';

export async function removeDocument(dependencies, { documentId }, caller) {
  const { db } = dependencies;
  await db.runTransaction(async (transaction) => {
    const document = await requireDocument(db.doc(`documents/${documentId}`), transaction, { providerId: caller.uid });
    if (!isDocumentRemovable(document)) {
      throw new RefusalError('document_not_removable', `documentId "${documentId}" has status "${document.status}"`);
    }
    discardDocument(dependencies, transaction, document);
  });
  await deleteDiscardedFiles(dependencies, caller.uid);
}
