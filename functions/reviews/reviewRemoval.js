import { subtractFromRating } from '../domain/ratings.js';
import { readDocument } from '../runtime/documents.js';

/** Deletes a review, if it still exists, and takes its stars out of the provider's rating. */
export async function removeReview({ db }, transaction, reviewId) {
  const reviewReference = db.doc(`reviews/${reviewId}`);
  const review = await readDocument(reviewReference, transaction);
  if (!review) return;

  if (review.providerId) {
    const providerReference = db.doc(`providers/${review.providerId}`);
    const provider = await readDocument(providerReference, transaction);
    transaction.update(providerReference, subtractFromRating(provider, review.stars));
  }
  transaction.delete(reviewReference);
}

/** Removes the provider's reply and keeps the rider's review, if the review still exists. */
export async function removeReply({ db }, transaction, reviewId) {
  const reviewReference = db.doc(`reviews/${reviewId}`);
  if (await readDocument(reviewReference, transaction)) transaction.update(reviewReference, { reply: null });
}
