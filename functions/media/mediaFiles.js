// Firestore and the MediaStore cannot commit together. A `mediaFiles` record is therefore written before its file and
// deleted after it, so that a crash never leaves a file that account deletion cannot find. `discardAt` is null while
// the file is in use.
import { addHours } from 'date-fns/addHours';
import * as logger from 'firebase-functions/logger';

import { DOCUMENT_KINDS } from '../domain/catalog.js';
import { readDocuments } from '../runtime/documents.js';

const UPLOAD_TIMEOUT_HOURS = 1;

function writeMediaFile({ db }, transaction, { id, userId, kind, fileKey, discardAt }) {
  transaction.set(db.doc(`mediaFiles/${id}`), { userId, kind, fileKey, discardAt });
}

export function readMediaFiles({ db }, transaction, userId) {
  return readDocuments(db.collection('mediaFiles').where('userId', '==', userId), transaction);
}

/** Records a file that is about to be stored. It is discarded unless `retainMediaFile` follows. */
export function reserveMediaFile(dependencies, transaction, { userId, kind }) {
  const { db, clock } = dependencies;
  const { id } = db.collection('mediaFiles').doc();
  const visibility = DOCUMENT_KINDS.includes(kind) ? 'private' : 'public';
  const mediaFile = { id, userId, kind, fileKey: `${visibility}/${userId}/${id}` };
  writeMediaFile(dependencies, transaction, {
    ...mediaFile,
    discardAt: addHours(clock.getNow(), UPLOAD_TIMEOUT_HOURS),
  });
  return mediaFile;
}

export function retainMediaFile(dependencies, transaction, mediaFile) {
  writeMediaFile(dependencies, transaction, { ...mediaFile, discardAt: null });
}

/** Marks a file for `deleteDiscardedFiles`, which the caller runs after the commit. */
export function discardMediaFile(dependencies, transaction, mediaFile) {
  writeMediaFile(dependencies, transaction, { ...mediaFile, discardAt: dependencies.clock.getNow() });
}

/** Deletes a verification document and discards its file, which has the same id. */
export function discardDocument(dependencies, transaction, { id, providerId, kind, fileKey }) {
  transaction.delete(dependencies.db.doc(`documents/${id}`));
  discardMediaFile(dependencies, transaction, { id, userId: providerId, kind, fileKey });
}

/** Never throws: a file that fails to delete keeps its record, so the next call for `userId` retries it. */
export async function deleteDiscardedFiles(dependencies, userId) {
  const { db, clock, mediaStore } = dependencies;
  try {
    const mediaFiles = await readMediaFiles(dependencies, undefined, userId);
    for (const { id, fileKey } of mediaFiles.filter(({ discardAt }) => discardAt && discardAt <= clock.getNow())) {
      await mediaStore.deleteFile(fileKey);
      await db.doc(`mediaFiles/${id}`).delete();
    }
  } catch (error) {
    logger.error(`deleting the discarded files of userId "${userId}" failed`, error);
  }
}
