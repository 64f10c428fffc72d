import { requireDocument } from '../runtime/documents.js';

export async function getDocumentUrl({ db, mediaStore }, { documentId }, caller) {
  const expectedFields = caller.role === 'verifier' ? {} : { providerId: caller.uid };
  const document = await requireDocument(db.doc(`documents/${documentId}`), undefined, expectedFields);
  return { url: await mediaStore.getUrl(document.fileKey) };
}
