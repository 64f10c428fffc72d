import { NOW, SESSION_START } from '../../support/builders.js';

const REPORT_CONTENTS = {
  provider: { authorName: 'Salma H.', text: 'Nine seasons on the lagoon.', photoUrl: null, coverUrl: null },
  review: { authorName: 'Lena', text: 'We started late.', stars: 2, reply: null },
  message: { authorName: 'Salma H.', text: 'Buy my used kites!' },
  booking: {
    authorName: 'Salma H.',
    text: 'First flights',
    start: '2027-03-08T08:00:00.000Z',
    status: 'no_show',
    depositEgp: 1200,
    refundEgp: 0,
  },
};

export function buildMessage(overrides) {
  return {
    id: 'message-1',
    bookingId: 'booking-1',
    senderId: 'pro-1',
    text: 'What do you weigh?',
    sentAt: NOW,
    ...overrides,
  };
}

export function buildThread(overrides) {
  return {
    id: 'rider-1_booking-1',
    userId: 'rider-1',
    bookingId: 'booking-1',
    counterpartId: 'pro-1',
    counterpartName: 'Salma H.',
    offerTitle: 'First flights',
    start: SESSION_START,
    lastMessage: { id: 'message-1', senderId: 'pro-1', text: 'What do you weigh?' },
    updatedAt: NOW,
    unreadCount: 0,
    ...overrides,
  };
}

/** The default `translationParams` cover every notice kind. */
export function buildNotice(overrides) {
  return {
    id: 'notice-1',
    userId: 'rider-1',
    kind: 'booking_confirmed',
    bookingId: 'booking-1',
    providerId: 'pro-1',
    offerId: 'offer-1',
    translationParams: {
      providerName: 'Salma H.',
      riderName: 'Lena Vogel',
      offerTitle: 'First flights',
      start: SESSION_START.toISOString(),
      newStart: '2027-03-17T08:00:00.000Z',
      cashDueEgp: 2400,
      refundEgp: 600,
      spotCode: 'dahab',
      meetingNote: 'North beach',
      stars: 5,
      documentKind: 'certificate',
      reason: 'The scan is blurred.',
      expiresOn: '2027-04-09',
    },
    read: false,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildReport({ targetType = 'message', content, ...overrides } = {}) {
  return {
    id: 'report-1',
    reporterId: 'rider-1',
    targetType,
    targetId: 'target-1',
    providerId: 'pro-1',
    category: 'other',
    details: 'It happened twice.',
    content: { ...REPORT_CONTENTS[targetType], ...content },
    status: 'open',
    resolution: null,
    resolutionReason: '',
    createdAt: NOW,
    ...overrides,
  };
}
