import { discardMediaFile, readMediaFiles } from './mediaFiles.js';

/** Makes a stored file, which is served at `url`, its owner's photo or cover. */
export async function attachImage(dependencies, transaction, { mediaFile, url, role }) {
  const { db } = dependencies;
  const { userId, kind } = mediaFile;
  const userFiles = await readMediaFiles(dependencies, transaction, userId);

  for (const replacedFile of userFiles.filter((file) => file.kind === kind && !file.discardAt)) {
    discardMediaFile(dependencies, transaction, replacedFile);
  }
  const fields = kind === 'photo' ? { photoUrl: url } : { coverUrl: url };
  if (kind === 'photo') transaction.update(db.doc(`users/${userId}`), fields);
  if (role === 'pro') transaction.update(db.doc(`providers/${userId}`), fields);
}
