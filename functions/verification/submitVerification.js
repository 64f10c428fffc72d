import { getSubmissionRefusalReason } from '../domain/verification.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { readVerification } from './readVerification.js';

/** Sends the uploaded documents to the review queue. A verified provider stays verified, and thus bookable. */
export async function submitVerification(dependencies, _input, caller) {
  const { db, clock } = dependencies;
  await db.runTransaction(async (transaction) => {
    const { provider, documents } = await readVerification(dependencies, transaction, caller.uid);
    const reason = getSubmissionRefusalReason({ provider, documents });
    if (reason) throw new RefusalError(reason, `provider "${provider.id}" cannot submit documents: ${reason}`);

    for (const document of documents.filter(({ status }) => status === 'uploaded')) {
      transaction.update(db.doc(`documents/${document.id}`), { status: 'pending' });
    }
    transaction.update(db.doc(`providers/${provider.id}`), {
      verificationStatus: provider.verificationStatus === 'verified' ? 'verified' : 'pending',
      reviewRequestedAt: provider.reviewRequestedAt ?? clock.getNow(),
      rejectionReason: null,
    });
  });
}
