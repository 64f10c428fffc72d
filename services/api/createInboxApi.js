import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  runTransaction,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { INBOX_QUERIES } from './queries/inbox';

const NOTICE_BATCH_SIZE = 200;

/** The message and read-mark writes that the rules allow a document's owner. */
export function createInboxApi({ auth, db, connection: { awaitRequest } }) {
  /** The caller chooses `messageId`, so a retry does not create a second message. */
  async function sendMessage({ messageId, bookingId, text }) {
    const reference = doc(db, 'messages', messageId);
    const message = { bookingId, senderId: auth.currentUser.uid, text, sentAt: serverTimestamp() };
    try {
      // Unlike setDoc, a transaction is not queued offline, and listeners see it only once the server has it.
      await awaitRequest(runTransaction(db, async (transaction) => transaction.set(reference, message)));
    } catch (error) {
      if (error.reason !== 'not_allowed') throw error;
      // The rules deny overwriting a message and reading a missing one, so this succeeds only after a lost response.
      await awaitRequest(getDocFromServer(reference));
    }
  }

  async function markAllNoticesRead() {
    const params = { userId: auth.currentUser.uid, maxCount: NOTICE_BATCH_SIZE };
    const { collectionName, constraints } = INBOX_QUERIES.listUnreadNotices(params);
    const { docs } = await awaitRequest(getDocsFromServer(query(collection(db, collectionName), ...constraints)));

    const batch = writeBatch(db);
    docs.forEach(({ ref }) => batch.update(ref, { read: true }));
    await awaitRequest(batch.commit());
    if (docs.length === NOTICE_BATCH_SIZE) await markAllNoticesRead();
  }

  return {
    sendMessage,
    markThreadRead: (threadId, readUntil = null) =>
      awaitRequest(updateDoc(doc(db, 'chatThreads', threadId), { unreadCount: 0, readUntil })),
    markNoticeRead: (noticeId) => awaitRequest(updateDoc(doc(db, 'notices', noticeId), { read: true })),
    markAllNoticesRead,
  };
}
