import { FieldValue } from 'firebase-admin/firestore';

const RIDER_NOTICE_PARAMS = ['riderName'];
const PROVIDER_NOTICE_PARAMS = ['providerName', 'offerTitle', 'meetingNote'];
const PERSONAL_CONTENT_KEYS = ['authorName', 'text', 'reply', 'photoUrl', 'coverUrl'];

function clearKeys(object, keys) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, keys.includes(key) ? null : value]));
}

function anonymizeRiderBooking() {
  return { riderName: null, pendingRescheduleRequestId: null };
}

function anonymizeProviderBooking() {
  return { providerName: null, offerTitle: null, meetingPoint: null, pendingRescheduleRequestId: null };
}

function anonymizeThread({ lastMessage, offerTitle }, user) {
  return {
    counterpartName: null,
    offerTitle: user.role === 'pro' ? null : offerTitle,
    lastMessage: lastMessage?.senderId === user.id ? null : lastMessage,
    unreadCount: 0,
  };
}

function anonymizeNotice({ providerId, translationParams }, user) {
  const personalParams = providerId === user.id ? PROVIDER_NOTICE_PARAMS : RIDER_NOTICE_PARAMS;
  return { translationParams: clearKeys(translationParams, personalParams) };
}

function clearReportTexts() {
  return { details: '', resolutionReason: '' };
}

function anonymizeReportTarget({ content, targetId }, user) {
  return {
    ...clearReportTexts(),
    content: clearKeys(content, PERSONAL_CONTENT_KEYS),
    targetId: targetId === user.id ? null : targetId,
  };
}

function deleteWhere(collectionName, field) {
  return { collectionName, field, operator: '==' };
}

/** The step sets `field` itself to null, and applies `getChanges(document, user)`. */
function anonymizeWhere(collectionName, field, getChanges) {
  const getUpdate = (document, user) => ({ [field]: null, ...getChanges?.(document, user) });
  return { collectionName, field, operator: '==', getUpdate };
}

/**
 * Every field that holds a uid, and what deletion does to the documents where it matches. No document matches after its
 * step, so an interrupted deletion resumes by running them all again. A source comes before the documents that copy
 * from it, so a concurrent operation cannot write a new copy behind the deletion.
 */
export const ERASURE_STEPS = [
  anonymizeWhere('bookings', 'riderId', anonymizeRiderBooking),
  anonymizeWhere('bookings', 'providerId', anonymizeProviderBooking),
  anonymizeWhere('payments', 'riderId'),
  anonymizeWhere('refunds', 'riderId'),
  deleteWhere('rescheduleRequests', 'riderId'),
  deleteWhere('rescheduleRequests', 'providerId'),
  deleteWhere('checkInCredentials', 'riderId'),
  deleteWhere('checkInCredentials', 'providerId'),
  deleteWhere('monthlySummaries', 'providerId'),
  // A review and its reply each tend to name the other person, so both texts go with either account.
  anonymizeWhere('reviews', 'riderId', () => ({ riderFirstName: null, text: '', reply: null })),
  anonymizeWhere('reviews', 'providerId', () => ({ text: '', reply: null })),

  deleteWhere('providers', 'userId'),
  deleteWhere('offers', 'providerId'),
  deleteWhere('slots', 'providerId'),
  deleteWhere('mediaFiles', 'userId'),
  deleteWhere('documents', 'providerId'),
  anonymizeWhere('documents', 'reviewedBy'),

  deleteWhere('waitlist', 'riderId'),
  deleteWhere('waitlist', 'providerId'),
  deleteWhere('waitlistTasks', 'providerId'),
  deleteWhere('messages', 'senderId'),
  deleteWhere('chatThreads', 'userId'),
  anonymizeWhere('chatThreads', 'counterpartId', anonymizeThread),

  anonymizeWhere('reports', 'reporterId', clearReportTexts),
  anonymizeWhere('reports', 'reportedUserId', anonymizeReportTarget),
  anonymizeWhere('reports', 'providerId', anonymizeReportTarget),
  anonymizeWhere('auditLog', 'providerId', () => ({ reason: null })),
  anonymizeWhere('auditLog', 'verifierId'),

  deleteWhere('notices', 'userId'),
  anonymizeWhere('notices', 'subjectUserId', anonymizeNotice),
  anonymizeWhere('notices', 'providerId', () => ({ offerId: null })),
  deleteWhere('pushTokens', 'userId'),
  deleteWhere('rateLimits', 'userId'),
  {
    collectionName: 'users',
    field: 'blockedUserIds',
    operator: 'array-contains',
    getUpdate: (_, user) => ({ blockedUserIds: FieldValue.arrayRemove(user.id) }),
  },
];
