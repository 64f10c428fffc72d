import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';

/** `repliedAt` outlasts a reply that a verifier removes, so the provider cannot post it again. */
export async function replyToReview({ db, clock }, { reviewId, text }, { uid }) {
  const reviewReference = db.doc(`reviews/${reviewId}`);
  await db.runTransaction(async (transaction) => {
    const { reply, repliedAt } = await requireDocument(reviewReference, transaction, { providerId: uid });
    if (reply || repliedAt) throw new RefusalError('already_replied', `review "${reviewId}" already had a reply`);
    transaction.update(reviewReference, { reply: text, repliedAt: clock.getNow() });
  });
}
