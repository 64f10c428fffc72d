import { readDocuments, requireDocument } from '../runtime/documents.js';

/** Returns `{ provider, documents }`. Replacement and MAX_OTHER_DOCUMENTS bound the number of documents. */
export async function readVerification({ db }, transaction, providerId) {
  const [provider, documents] = await Promise.all([
    requireDocument(db.doc(`providers/${providerId}`), transaction),
    readDocuments(db.collection('documents').where('providerId', '==', providerId), transaction),
  ]);
  return { provider, documents };
}
