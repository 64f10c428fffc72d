import { orderBy, where } from 'firebase/firestore';

import { CANCELLED_STATUSES, PAID_STATUSES } from '../../../functions/domain/bookingTransitions';
import { getCoastInstant } from '../../../functions/domain/coastTime';

const SESSION_STATUSES = PAID_STATUSES.filter((status) => !CANCELLED_STATUSES.includes(status));

export const BOOKING_QUERIES = {
  getBooking: ({ bookingId }) => ({ collectionName: 'bookings', documentId: bookingId }),

  getRescheduleRequest: ({ rescheduleRequestId }) => ({
    collectionName: 'rescheduleRequests',
    documentId: rescheduleRequestId,
  }),

  /** Not paged, because the offline cache needs every upcoming booking. `fromDate` excludes the rider's history. */
  listCurrentBookings: ({ riderId, fromDate }) => ({
    collectionName: 'bookings',
    constraints: [where('riderId', '==', riderId), where('start', '>=', getCoastInstant(fromDate)), orderBy('start')],
  }),

  listEarlierBookings: ({ riderId, beforeDate }) => ({
    collectionName: 'bookings',
    constraints: [
      where('riderId', '==', riderId),
      where('start', '<', getCoastInstant(beforeDate)),
      orderBy('start', 'desc'),
    ],
    pageSize: 15,
  }),

  listCheckInCredentials: ({ riderId, fromDate }) => ({
    collectionName: 'checkInCredentials',
    constraints: [where('riderId', '==', riderId), where('end', '>=', getCoastInstant(fromDate))],
  }),

  listProviderSessions: ({ providerId, fromDate }) => ({
    collectionName: 'bookings',
    constraints: [
      where('providerId', '==', providerId),
      where('status', 'in', SESSION_STATUSES),
      where('start', '>=', getCoastInstant(fromDate)),
      orderBy('start'),
    ],
    pageSize: 20,
  }),
};
