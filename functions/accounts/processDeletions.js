import { forEachDocument } from '../runtime/forEachDocument.js';
import { cancelUpcomingBookings } from './cancelUpcomingBookings.js';
import { eraseUserData } from './eraseUserData.js';
import { findAuthUser } from './findAuthUser.js';

/** The `users` document goes last: it keeps an interrupted deletion in the query, and the app watches it for the status. */
async function deleteAccount(dependencies, user) {
  const { db, auth } = dependencies;
  await cancelUpcomingBookings(dependencies, user);
  await eraseUserData(dependencies, user);
  if (await findAuthUser(auth, user.id)) await auth.deleteUser(user.id);
  await db.doc(`users/${user.id}`).delete();
}

export function processDeletions(dependencies) {
  const requestingUsers = dependencies.db.collection('users').where('deletionRequestedAt', '!=', null);
  return forEachDocument(requestingUsers, (user) => deleteAccount(dependencies, user));
}
