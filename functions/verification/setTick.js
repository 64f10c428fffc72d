import { getTickRefusalReason } from '../domain/verification.js';
import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { recordDecision } from './recordDecision.js';

export async function setTick(dependencies, { providerId, ticked }, caller) {
  const { db, clock } = dependencies;
  await db.runTransaction(async (transaction) => {
    await requireActiveUser(dependencies, transaction, caller.uid);
    const providerReference = db.doc(`providers/${providerId}`);
    const provider = await requireDocument(providerReference, transaction);
    if (provider.ticked === ticked) return;

    const reason = ticked ? getTickRefusalReason({ provider, now: clock.getNow() }) : null;
    if (reason) throw new RefusalError(reason, `providerId "${providerId}" cannot be ticked: ${reason}`);

    transaction.update(providerReference, { ticked });
    const action = ticked ? 'tick_granted' : 'tick_removed';
    recordDecision(dependencies, transaction, { providerId, verifierId: caller.uid, action });
  });
}
