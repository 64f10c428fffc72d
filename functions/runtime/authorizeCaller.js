import { readDocument } from './documents.js';
import { RefusalError } from './RefusalError.js';

/** The `roles` of a function that needs a signed-in user who may not be registered yet. */
export const ANY_SIGNED_IN_USER = Symbol('any signed-in user');

/**
 * Returns the user document, or refuses if the user has requested deletion. A transaction that stores the caller's uid
 * without reading a document that they own must call it, or it could commit after `processDeletions` has finished.
 */
export async function requireActiveUser({ db }, transaction, uid) {
  const user = await readDocument(db.doc(`users/${uid}`), transaction);
  if (!user || user.deletionRequestedAt) {
    throw new RefusalError('account_deleted', `user "${uid}" is deleted or has requested deletion`);
  }
  return user;
}

/** Returns `{ uid, role, user }` for the `auth` of a request, or refuses it. */
export async function authorizeCaller(dependencies, auth, roles) {
  if (!auth) throw new RefusalError('sign_in_required', 'the request has no valid ID token');

  const { uid, token } = auth;
  if (roles === ANY_SIGNED_IN_USER) return { uid };
  if (!roles.includes(token.role)) {
    throw new RefusalError('wrong_role', `role "${token.role}" is not one of [${roles.join(', ')}]`);
  }

  // An ID token stays valid for up to an hour after its account is deleted.
  const user = await requireActiveUser(dependencies, undefined, uid);
  return { uid, role: token.role, user };
}
