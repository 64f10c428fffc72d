import { createHash } from 'node:crypto';

import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { readDocument, readDocuments } from '../runtime/documents.js';

const MAX_TOKENS_PER_USER = 10;

/** A token may contain '/' and exceed the length limit of a document id, so its hash is the id. */
function getTokenReference(db, token) {
  return db.doc(`pushTokens/${createHash('sha256').update(token).digest('hex')}`);
}

/**
 * A token identifies a device, so registering it replaces the device's previous user. Past the limit it evicts the
 * least recently registered token, because an uninstalled app never unregisters its own.
 */
export async function registerPushToken(dependencies, { token, platform }, { uid }) {
  const { db, clock } = dependencies;
  await db.runTransaction(async (transaction) => {
    await requireActiveUser(dependencies, transaction, uid);
    const registrations = await readDocuments(db.collection('pushTokens').where('userId', '==', uid), transaction);
    const evictedRegistrations = registrations
      .filter((registration) => registration.token !== token)
      .sort((first, second) => second.createdAt - first.createdAt)
      .slice(MAX_TOKENS_PER_USER - 1);

    for (const { id } of evictedRegistrations) transaction.delete(db.doc(`pushTokens/${id}`));
    transaction.set(getTokenReference(db, token), { userId: uid, token, platform, createdAt: clock.getNow() });
  });
}

export async function unregisterPushToken({ db }, { token }, { uid }) {
  const tokenReference = getTokenReference(db, token);
  await db.runTransaction(async (transaction) => {
    const registration = await readDocument(tokenReference, transaction);
    if (registration?.userId === uid) transaction.delete(tokenReference);
  });
}
