import { readDocument, readDocuments } from '../runtime/documents.js';

/** Deletes a message, if it still exists, and gives the threads that preview it the preceding message instead. */
export async function removeMessage({ db }, transaction, messageId) {
  const messageReference = db.doc(`messages/${messageId}`);
  const message = await readDocument(messageReference, transaction);
  if (!message) return;

  const queryBooking = (collectionName) => db.collection(collectionName).where('bookingId', '==', message.bookingId);
  const threads = await readDocuments(queryBooking('chatThreads'), transaction);
  const newestMessages = await readDocuments(queryBooking('messages').orderBy('sentAt', 'desc').limit(2), transaction);
  const [lastMessage = null] = newestMessages
    .filter(({ id }) => id !== messageId)
    .map(({ id, senderId, text }) => ({ id, senderId, text }));

  transaction.delete(messageReference);
  for (const thread of threads) {
    if (thread.lastMessage?.id === messageId) transaction.update(db.doc(`chatThreads/${thread.id}`), { lastMessage });
  }
}
