// Documents as `parseSnapshot` returns them. The defaults describe one story: at NOW, Lena has a confirmed booking with
// Salma at Dahab for Tuesday 16 March 2027, 10:00-12:00 Cairo time.
import { addMinutes } from 'date-fns/addMinutes';

import { getChatClosingTime, getHoldExpiry } from '../../functions/domain/bookingDeadlines.js';
import { getCoastDate } from '../../functions/domain/coastTime.js';
import { getPriceSplit } from '../../functions/domain/pricing.js';

export const NOW = new Date('2027-03-10T08:00:00Z');
export const SESSION_START = new Date('2027-03-16T08:00:00Z');

const MEETING_POINT = { lat: 28.478, lng: 34.508, note: 'North beach, by the blue container' };

export function buildUser(overrides) {
  return {
    id: 'rider-1',
    role: 'rider',
    name: 'Lena Vogel',
    locale: 'en',
    photoUrl: null,
    blockedUserIds: [],
    createdAt: NOW,
    termsAcceptedAt: NOW,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildProvider({ id = 'pro-1', ...overrides } = {}) {
  return {
    id,
    userId: id,
    type: 'instructor',
    displayName: 'Salma H.',
    bio: 'Nine seasons on the lagoon.',
    spots: ['dahab'],
    languages: ['de', 'en'],
    instructorCount: 1,
    photoUrl: null,
    coverUrl: null,
    verificationStatus: 'verified',
    reviewRequestedAt: null,
    rejectionReason: null,
    ticked: true,
    certificate: { issuer: 'IKO', expiresOn: '2027-11-30' },
    ratingAvg: 0,
    ratingCount: 0,
    ratingSum: 0,
    awayFrom: null,
    awayUntil: null,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildOffer(overrides) {
  return {
    id: 'offer-1',
    providerId: 'pro-1',
    spotCode: 'dahab',
    title: 'First flights',
    description: 'Kite control in waist-deep water.',
    level: 'beginner',
    languages: ['de', 'en'],
    durationMin: 120,
    priceEgp: 3000,
    maxRiders: 4,
    policy: 'moderate',
    gearIncluded: true,
    meetingPoint: MEETING_POINT,
    active: true,
    ...overrides,
  };
}

export function buildSlot({ offer = buildOffer(), start = SESSION_START, ...overrides } = {}) {
  return {
    id: `${offer.id}_${start.getTime()}`,
    offerId: offer.id,
    providerId: offer.providerId,
    date: getCoastDate(start),
    start,
    end: addMinutes(start, offer.durationMin),
    capacity: offer.maxRiders,
    booked: 0,
    closedAt: null,
    ...overrides,
  };
}

export function buildBooking({ start = SESSION_START, riders = 1, priceEgp = 3000, ...overrides } = {}) {
  const { id: slotId, date, end } = buildSlot({ start });
  return {
    id: 'booking-1',
    slotId,
    offerId: 'offer-1',
    providerId: 'pro-1',
    riderId: 'rider-1',
    spotCode: 'dahab',
    date,
    start,
    end,
    riders,
    priceEgp,
    ...getPriceSplit({ priceEgp, riders }),
    policy: 'moderate',
    offerTitle: 'First flights',
    providerName: 'Salma H.',
    riderName: 'Lena Vogel',
    meetingPoint: MEETING_POINT,
    status: 'confirmed',
    createdAt: NOW,
    holdExpiresAt: getHoldExpiry(NOW),
    confirmedAt: NOW,
    checkedInAt: null,
    paymentRef: 'payment-1',
    paymentMethod: 'card',
    chatClosesAt: getChatClosingTime({ end }),
    reminderAt: null,
    cancelReason: null,
    refundEgp: 0,
    refundStatus: null,
    pendingRescheduleRequestId: null,
    cashReceived: false,
    isReviewed: false,
    isProviderRejected: false,
    ...overrides,
  };
}

export function buildCheckInCredential(overrides) {
  return {
    id: 'booking-1',
    riderId: 'rider-1',
    providerId: 'pro-1',
    qrToken: 'Jx2mQ8vT1nB5cR7yK0pLwA',
    checkInCode: 'K7M4QX',
    end: buildSlot().end,
    ...overrides,
  };
}

export function buildReview(overrides) {
  return {
    id: 'booking-1',
    bookingId: 'booking-1',
    providerId: 'pro-1',
    riderId: 'rider-1',
    riderFirstName: 'Lena',
    stars: 5,
    text: 'On the board by my third lesson.',
    reply: null,
    createdAt: NOW,
    ...overrides,
  };
}
