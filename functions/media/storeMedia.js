import { DOCUMENT_KINDS } from '../domain/catalog.js';
import { requireDocument } from '../runtime/documents.js';
import { checkRateLimit } from '../runtime/rateLimits.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { attachDocument } from './attachDocument.js';
import { attachImage } from './attachImage.js';
import { detectMime } from './detectMime.js';
import { deleteDiscardedFiles, discardMediaFile, reserveMediaFile, retainMediaFile } from './mediaFiles.js';

/** A refused `put` stored nothing. Its record must go, or a store that also refuses `deleteFile` blocks account deletion. */
async function putFile({ db, mediaStore }, { mediaFile, bytes, mime }) {
  try {
    await mediaStore.put(mediaFile.fileKey, bytes, mime);
  } catch (error) {
    if (error instanceof RefusalError) await db.doc(`mediaFiles/${mediaFile.id}`).delete();
    throw error;
  }
}

function commitUpload(dependencies, mediaFile, attachFile) {
  const { db } = dependencies;
  return db.runTransaction(async (transaction) => {
    // The owner may have requested deletion while the file was being stored.
    await requireDocument(db.doc(`users/${mediaFile.userId}`), transaction, { deletionRequestedAt: null });
    await attachFile(transaction);
    retainMediaFile(dependencies, transaction, mediaFile);
  });
}

async function commitDocument(dependencies, { mediaFile, mime }) {
  await commitUpload(dependencies, mediaFile, (transaction) =>
    attachDocument(dependencies, transaction, { mediaFile, mime }),
  );
  return { documentId: mediaFile.id };
}

async function commitImage(dependencies, { mediaFile, role }) {
  const url = await dependencies.mediaStore.getUrl(mediaFile.fileKey);
  await commitUpload(dependencies, mediaFile, (transaction) =>
    attachImage(dependencies, transaction, { mediaFile, url, role }),
  );
  return { url };
}

/** Stores an upload. Returns `{ documentId }` for a verification document, and `{ url }` for a photo or cover. */
export async function storeMedia(dependencies, { kind, bytes }, { uid: userId, role }) {
  const { db } = dependencies;
  const mime = await detectMime({ bytes, kind });
  const mediaFile = await db.runTransaction(async (transaction) => {
    const countUpload = await checkRateLimit(dependencies, transaction, { limitName: 'upload', userId });
    countUpload();
    return reserveMediaFile(dependencies, transaction, { userId, kind });
  });

  await putFile(dependencies, { mediaFile, bytes, mime });
  try {
    if (DOCUMENT_KINDS.includes(kind)) return await commitDocument(dependencies, { mediaFile, mime });
    return await commitImage(dependencies, { mediaFile, role });
  } catch (error) {
    // Only a refusal proves that nothing was committed; after any other error the reservation's timeout applies.
    if (error instanceof RefusalError) {
      await db.runTransaction(async (transaction) => discardMediaFile(dependencies, transaction, mediaFile));
    }
    throw error;
  } finally {
    await deleteDiscardedFiles(dependencies, userId);
  }
}
