import { readDocument } from '../runtime/documents.js';
import { addWaitlistTask, notifyWaitingRiders } from './notifyWaitingRiders.js';

/**
 * Clears the provider's away period and notifies the waiting list. The task document commits with the cleared fields,
 * so `notifyWaitlist` finishes the notices after a crash. `shouldEnd(provider)` is evaluated inside the transaction.
 */
export async function endAwayPeriod(dependencies, providerId, shouldEnd = () => true) {
  const { db } = dependencies;
  await db.runTransaction(async (transaction) => {
    const providerReference = db.doc(`providers/${providerId}`);
    const provider = await readDocument(providerReference, transaction);
    if (!provider || !shouldEnd(provider)) return;

    transaction.update(providerReference, { awayFrom: null, awayUntil: null });
    addWaitlistTask(dependencies, transaction, providerId);
  });
  await notifyWaitingRiders(dependencies, providerId);
}
