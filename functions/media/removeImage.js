import { RefusalError } from '../runtime/RefusalError.js';
import { deleteDiscardedFiles } from './mediaFiles.js';
import { replaceImage } from './replaceImage.js';

/** Succeeds if the caller has no image of `kind`, so a retry is safe. */
export async function removeImage(dependencies, { kind }, { uid: userId, role }) {
  if (kind === 'cover' && role !== 'pro') {
    throw new RefusalError('wrong_role', `kind "cover" needs role "pro", not "${role}"`);
  }
  await dependencies.db.runTransaction((transaction) =>
    replaceImage(dependencies, transaction, { userId, role, kind, url: null }),
  );
  await deleteDiscardedFiles(dependencies, userId);
}
