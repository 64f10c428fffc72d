import { limit, orderBy, where } from 'firebase/firestore';

import { PAID_STATUSES, SEAT_OCCUPYING_STATUSES } from '../../../functions/domain/bookingTransitions';
import { addDaysToDate, getCoastInstant } from '../../../functions/domain/coastTime';

/** An answered item leaves its query, which brings in the next one. */
const MAX_OPEN_DECISIONS = 5;

function createStartConstraints(fromDate, toDate) {
  return [
    where('start', '>=', getCoastInstant(fromDate)),
    where('start', '<', getCoastInstant(addDaysToDate(toDate, 1))),
  ];
}

export const DASHBOARD_QUERIES = {
  findAnyOffer: ({ providerId }) => ({
    collectionName: 'offers',
    constraints: [where('providerId', '==', providerId), limit(1)],
  }),

  findAnySlot: ({ providerId }) => ({
    collectionName: 'slots',
    constraints: [where('providerId', '==', providerId), limit(1)],
  }),

  listPendingRescheduleRequests: ({ providerId }) => ({
    collectionName: 'rescheduleRequests',
    constraints: [
      where('providerId', '==', providerId),
      where('status', '==', 'pending'),
      orderBy('expiresAt'),
      limit(MAX_OPEN_DECISIONS),
    ],
  }),

  listUnscannedBookings: ({ providerId, beforeDate }) => ({
    collectionName: 'bookings',
    constraints: [
      where('providerId', '==', providerId),
      where('status', '==', 'confirmed'),
      where('start', '<', getCoastInstant(beforeDate)),
      orderBy('start', 'desc'),
      limit(MAX_OPEN_DECISIONS),
    ],
  }),

  listSeatOccupyingBookings: ({ providerId, date }) => ({
    collectionName: 'bookings',
    constraints: [
      where('providerId', '==', providerId),
      where('status', 'in', SEAT_OCCUPYING_STATUSES),
      ...createStartConstraints(date, date),
      orderBy('start'),
    ],
  }),

  listPastSessions: ({ providerId, fromDate, toDate }) => ({
    collectionName: 'bookings',
    constraints: [
      where('providerId', '==', providerId),
      where('status', 'in', PAID_STATUSES),
      ...createStartConstraints(fromDate, toDate),
      orderBy('start', 'desc'),
    ],
    pageSize: 20,
  }),

  getMonthlySummary: ({ providerId, month }) => ({
    collectionName: 'monthlySummaries',
    documentId: `${providerId}_${month}`,
  }),
};
