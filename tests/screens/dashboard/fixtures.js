import { buildBooking, buildOffer, buildProvider, buildSlot } from '../../support/builders.js';

/** Tuesday 16 March 2027, 09:30 in Cairo. */
export const SESSION_MORNING = new Date('2027-03-16T07:30:00Z');
export const QR_PAYLOAD = 'bahari:checkin:booking-1:token-1';

export const MORNING_BOOKING = buildBooking({ riders: 2, status: 'checked_in' });
export const AFTERNOON_BOOKING = buildBooking({
  id: 'booking-2',
  riderName: 'Omar Said',
  priceEgp: 3600,
  start: new Date('2027-03-16T11:00:00Z'),
});
export const THURSDAY_BOOKING = buildBooking({
  id: 'booking-3',
  riderName: 'Jonas Weber',
  start: new Date('2027-03-18T08:00:00Z'),
});
export const UNSCANNED_BOOKING = buildBooking({
  id: 'booking-4',
  riderName: 'Marta Nowak',
  start: new Date('2027-03-15T08:00:00Z'),
});

export const RESCHEDULE_REQUEST = {
  id: 'request-1',
  bookingId: 'booking-3',
  riderName: 'Jonas Weber',
  status: 'pending',
  oldStart: THURSDAY_BOOKING.start,
  newStart: new Date('2027-03-20T11:00:00Z'),
  newOfferTitle: 'First flights',
  newTotalEgp: 3000,
  expiresAt: new Date('2027-03-17T14:45:00Z'),
};

export const DASHBOARD_QUERIES = {
  getProvider: buildProvider({ spots: ['el-gouna'] }),
  listProviderSessions: [MORNING_BOOKING, AFTERNOON_BOOKING, THURSDAY_BOOKING],
  findAnyOffer: [buildOffer()],
  findAnySlot: [buildSlot()],
  listPendingRescheduleRequests: [RESCHEDULE_REQUEST],
  listUnscannedBookings: [UNSCANNED_BOOKING],
  getBooking: THURSDAY_BOOKING,
};

export const WEATHER_QUERIES = {
  listActiveOffers: [buildOffer()],
  listInactiveOffers: [],
  listSlots: [
    buildSlot(),
    buildSlot({ start: AFTERNOON_BOOKING.start }),
    buildSlot({ start: new Date('2027-03-16T14:00:00Z'), closedAt: SESSION_MORNING }),
  ],
  listSeatOccupyingBookings: [MORNING_BOOKING, AFTERNOON_BOOKING],
};
