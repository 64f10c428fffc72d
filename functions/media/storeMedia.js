import { DOCUMENT_KINDS } from '../domain/catalog.js';
import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { checkRateLimit } from '../runtime/rateLimits.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { attachDocument } from './attachDocument.js';
import { detectMime } from './detectMime.js';
import { deleteDiscardedFiles, discardMediaFile, reserveMediaFile, retainMediaFile } from './mediaFiles.js';
import { replaceImage } from './replaceImage.js';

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
    await requireActiveUser(dependencies, transaction, mediaFile.userId);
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
  const { userId, kind, fileKey } = mediaFile;
  const url = await dependencies.mediaStore.getUrl(fileKey);
  await commitUpload(dependencies, mediaFile, (transaction) =>
    replaceImage(dependencies, transaction, { userId, role, kind, url }),
  );
  return { url };
}

/** Stores an upload. Returns `{ documentId }` for a verification document, and `{ url }` for a photo or cover. */
export async function storeMedia(dependencies, { kind, bytes }, { uid: userId, role }) {
  const { db } = dependencies;
  const mime = await detectMime({ bytes, kind });
  const mediaFile = await db.runTransaction(async (transaction) => {
    await requireActiveUser(dependencies, transaction, userId);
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
