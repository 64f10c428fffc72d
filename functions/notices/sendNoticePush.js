import { renderNotice } from '../domain/renderNotice.js';
import { readDocument } from '../runtime/documents.js';
import { sendPush } from './sendPush.js';

/** Sets the notice's `pushedAt` and returns its push, or null if the push is already claimed or has no recipient. */
async function claimPush({ db, clock }, transaction, noticeId) {
  const noticeReference = db.doc(`notices/${noticeId}`);
  const notice = await readDocument(noticeReference, transaction);
  if (!notice || notice.pushedAt) return null;

  const { userId, kind, bookingId, providerId, offerId } = notice;
  const user = await readDocument(db.doc(`users/${userId}`));
  if (!user || user.deletionRequestedAt) return null;

  transaction.update(noticeReference, { pushedAt: clock.getNow() });
  const { title, body } = renderNotice({ notice, locale: user.locale });
  return { userId, title, body, data: { kind, noticeId, bookingId, providerId, offerId } };
}

export async function sendNoticePush(dependencies, { id }) {
  const push = await dependencies.db.runTransaction((transaction) => claimPush(dependencies, transaction, id));
  if (push) await sendPush(dependencies, push);
}
