import { limit, where } from 'firebase/firestore';

export const ACCOUNT_QUERIES = {
  getUser: ({ userId }) => ({ collectionName: 'users', documentId: userId }),

  getWaitlistEntry: ({ providerId, riderId }) => ({
    collectionName: 'waitlist',
    documentId: `${providerId}_${riderId}`,
  }),

  /** A notified entry belongs to an away period that has ended. */
  listWaitlistEntries: ({ riderId }) => ({
    collectionName: 'waitlist',
    constraints: [where('riderId', '==', riderId), where('notifiedAt', '==', null)],
    pageSize: 20,
  }),

  /** A list of at most one of the user's chat threads with `counterpartId`. */
  findCounterpartThread: ({ userId, counterpartId }) => ({
    collectionName: 'chatThreads',
    constraints: [where('userId', '==', userId), where('counterpartId', '==', counterpartId), limit(1)],
  }),
};
