import { sendPush } from '../notices/sendPush.js';
import { readDocument, readDocuments } from '../runtime/documents.js';

function getThreadChanges(thread, { id, senderId, text, sentAt }) {
  // An open chat shows the message before this trigger runs, and records that in `readUntil`.
  const isRead = thread.userId === senderId || sentAt <= (thread.readUntil ?? 0);
  const unreadCount = thread.unreadCount + (isRead ? 0 : 1);
  const isNewest = !thread.lastMessage || sentAt >= thread.updatedAt;
  return isNewest ? { unreadCount, lastMessage: { id, senderId, text }, updatedAt: sentAt } : { unreadCount };
}

/**
 * Applies the message to the booking's threads and returns the recipient's. It rereads the message, so a repeated
 * trigger, or one that arrives after the message was erased, changes nothing and returns undefined.
 */
async function updateThreads({ db, clock }, transaction, messageId) {
  const messageReference = db.doc(`messages/${messageId}`);
  const message = await readDocument(messageReference, transaction);
  if (!message || message.deliveredAt) return undefined;

  const bookingThreads = db.collection('chatThreads').where('bookingId', '==', message.bookingId);
  const threads = await readDocuments(bookingThreads, transaction);
  transaction.update(messageReference, { deliveredAt: clock.getNow() });
  for (const thread of threads) {
    transaction.update(db.doc(`chatThreads/${thread.id}`), getThreadChanges(thread, message));
  }
  return threads.find(({ counterpartId }) => counterpartId === message.senderId);
}

export async function deliverMessage(dependencies, { id, bookingId, text }) {
  const recipientThread = await dependencies.db.runTransaction((transaction) =>
    updateThreads(dependencies, transaction, id),
  );
  if (!recipientThread) return;

  await sendPush(dependencies, {
    userId: recipientThread.userId,
    title: recipientThread.counterpartName,
    body: text,
    data: { kind: 'message', bookingId },
  });
}
