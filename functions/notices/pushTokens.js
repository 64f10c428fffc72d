import { createHash } from 'node:crypto';

import { readDocument } from '../runtime/documents.js';

/** A token may contain '/' and exceed the length limit of a document id, so its hash is the id. */
function getTokenReference(db, token) {
  return db.doc(`pushTokens/${createHash('sha256').update(token).digest('hex')}`);
}

/** A token identifies a device, so registering it replaces the device's previous user. */
export async function registerPushToken({ db, clock }, { token, platform }, { uid }) {
  await getTokenReference(db, token).set({ userId: uid, token, platform, createdAt: clock.getNow() });
}

export async function unregisterPushToken({ db }, { token }, { uid }) {
  const tokenReference = getTokenReference(db, token);
  await db.runTransaction(async (transaction) => {
    const registration = await readDocument(tokenReference, transaction);
    if (registration?.userId === uid) transaction.delete(tokenReference);
  });
}
