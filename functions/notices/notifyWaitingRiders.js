import { readDocument, readDocuments } from '../runtime/documents.js';
import { addNotice } from './addNotice.js';

const PAGE_SIZE = 200;

/** Records that the provider is available again. Call `notifyWaitingRiders` after the commit. */
export function addWaitlistTask({ db, clock }, transaction, providerId) {
  transaction.set(db.doc(`waitlistTasks/${providerId}`), { providerId, createdAt: clock.getNow() });
}

/** A notice commits with its entry's `notifiedAt`, so a repeated or concurrent run cannot add a second one. */
async function notifyNextPage(dependencies, transaction, providerId) {
  const { db, clock } = dependencies;
  const taskReference = db.doc(`waitlistTasks/${providerId}`);
  if (!(await readDocument(taskReference, transaction))) return true;

  const provider = await readDocument(db.doc(`providers/${providerId}`), transaction);
  const waitingEntries = db
    .collection('waitlist')
    .where('providerId', '==', providerId)
    .where('notifiedAt', '==', null);
  // An unverified provider cannot be opened or booked, so their riders wait until they are verified again.
  const isVerified = provider?.verificationStatus === 'verified';
  const entries = isVerified ? await readDocuments(waitingEntries.limit(PAGE_SIZE), transaction) : [];

  for (const entry of entries) {
    transaction.update(db.doc(`waitlist/${entry.id}`), { notifiedAt: clock.getNow() });
    addNotice(dependencies, transaction, {
      userId: entry.riderId,
      kind: 'provider_returned',
      values: { providerName: provider.displayName },
      providerId,
      subjectUserId: providerId,
    });
  }

  const isLastPage = entries.length < PAGE_SIZE;
  if (isLastPage) transaction.delete(taskReference);
  return isLastPage;
}

/** If the provider has a `waitlistTasks` document, gives each waiting rider one notice and then deletes it. */
export async function notifyWaitingRiders(dependencies, providerId) {
  let isLastPage = false;
  while (!isLastPage) {
    isLastPage = await dependencies.db.runTransaction((transaction) =>
      notifyNextPage(dependencies, transaction, providerId),
    );
  }
}
