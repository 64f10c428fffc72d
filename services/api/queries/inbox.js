import { limit, orderBy, where } from 'firebase/firestore';

// A CountBadge shows every count above 9 as '9+', so further documents would not change it.
const UNREAD_DOCUMENT_LIMIT = 10;
const LIST_PAGE_SIZE = 20;

export const INBOX_QUERIES = {
  getChatThread: ({ userId, bookingId }) => ({ collectionName: 'chatThreads', documentId: `${userId}_${bookingId}` }),

  listChatThreads: ({ userId }) => ({
    collectionName: 'chatThreads',
    constraints: [where('userId', '==', userId), orderBy('updatedAt', 'desc')],
    pageSize: LIST_PAGE_SIZE,
  }),

  listUnreadThreads: ({ userId }) => ({
    collectionName: 'chatThreads',
    constraints: [where('userId', '==', userId), where('unreadCount', '>', 0), limit(UNREAD_DOCUMENT_LIMIT)],
  }),

  listMessages: ({ bookingId }) => ({
    collectionName: 'messages',
    constraints: [where('bookingId', '==', bookingId), orderBy('sentAt', 'desc')],
    pageSize: 30,
  }),

  listNotices: ({ userId }) => ({
    collectionName: 'notices',
    constraints: [where('userId', '==', userId), orderBy('createdAt', 'desc')],
    pageSize: LIST_PAGE_SIZE,
  }),

  listUnreadNotices: ({ userId, maxCount = UNREAD_DOCUMENT_LIMIT }) => ({
    collectionName: 'notices',
    constraints: [where('userId', '==', userId), where('read', '==', false), limit(maxCount)],
  }),

  getReport: ({ reportId }) => ({ collectionName: 'reports', documentId: reportId }),

  listReports: ({ status }) => ({
    collectionName: 'reports',
    constraints: [where('status', '==', status), orderBy('createdAt', status === 'open' ? 'asc' : 'desc')],
    pageSize: LIST_PAGE_SIZE,
  }),
};
