import { readDocument, readDocuments } from '../runtime/documents.js';
import { addNotice } from './addNotice.js';

const PAGE_SIZE = 200;

/** A notice commits with its entry's `notifiedAt`, so a repeated or concurrent run cannot add a second one. */
async function notifyNextPage(dependencies, transaction, providerId) {
  const { db, clock } = dependencies;
  const provider = await readDocument(db.doc(`providers/${providerId}`), transaction);
  const waitingEntries = db
    .collection('waitlist')
    .where('providerId', '==', providerId)
    .where('notifiedAt', '==', null);
  const entries = provider ? await readDocuments(waitingEntries.limit(PAGE_SIZE), transaction) : [];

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
  if (isLastPage) transaction.delete(db.doc(`waitlistTasks/${providerId}`));
  return isLastPage;
}

/** Gives each waiting rider of the provider one notice, then deletes the provider's `waitlistTasks` document. */
export async function notifyWaitingRiders(dependencies, providerId) {
  let isLastPage = false;
  while (!isLastPage) {
    isLastPage = await dependencies.db.runTransaction((transaction) =>
      notifyNextPage(dependencies, transaction, providerId),
    );
  }
}
