import { discardMediaFile, readMediaFiles } from './mediaFiles.js';

/** Sets the user's photo or cover to `url`, or to none if it is null, and discards the previous file. */
export async function replaceImage(dependencies, transaction, { userId, role, kind, url }) {
  const { db } = dependencies;
  const userFiles = await readMediaFiles(dependencies, transaction, userId);

  for (const replacedFile of userFiles.filter((file) => file.kind === kind && !file.discardAt)) {
    discardMediaFile(dependencies, transaction, replacedFile);
  }
  const fields = kind === 'photo' ? { photoUrl: url } : { coverUrl: url };
  if (kind === 'photo') transaction.update(db.doc(`users/${userId}`), fields);
  if (role === 'pro') transaction.update(db.doc(`providers/${userId}`), fields);
}
