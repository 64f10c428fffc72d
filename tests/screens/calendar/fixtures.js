import { buildBooking, buildOffer, buildProvider, buildSlot, NOW } from '../../support/builders.js';

/** 08:00 in Cairo on Tuesday 16 March 2027. */
export const MORNING = new Date('2027-03-16T06:00:00Z');

export const AWAY_PROVIDER = buildProvider({ awayFrom: '2027-03-25', awayUntil: '2027-03-28' });

export const PRIVATE_OFFER = buildOffer({
  id: 'offer-2',
  title: 'Upwind and transitions',
  level: 'intermediate',
  durationMin: 90,
  priceEgp: 3600,
  maxRiders: 1,
  policy: 'flexible',
  gearIncluded: false,
});
export const INACTIVE_OFFER = buildOffer({ id: 'offer-3', title: 'Downwinder', active: false });

export const BOOKED_SLOT = buildSlot({ booked: 2 });
export const OVERLAPPING_SLOT = buildSlot({ offer: PRIVATE_OFFER, start: new Date('2027-03-16T09:00:00Z') });
export const OPEN_SLOT = buildSlot({ start: new Date('2027-03-16T11:00:00Z') });
export const CLOSED_SLOT = buildSlot({ start: new Date('2027-03-17T08:00:00Z'), closedAt: NOW });
const SLOTS = [BOOKED_SLOT, OVERLAPPING_SLOT, OPEN_SLOT, CLOSED_SLOT];

export const SUPPLY_QUERIES = {
  getProvider: buildProvider(),
  getOffer: buildOffer(),
  listActiveOffers: [PRIVATE_OFFER, buildOffer()],
  listInactiveOffers: [INACTIVE_OFFER],
  findAnySlot: [OPEN_SLOT],
  listSlots: SLOTS,
  listSeatOccupyingBookings: [buildBooking({ riders: 2 })],
};

export const NO_OFFERS = { listActiveOffers: [], listInactiveOffers: [] };

export const AWAY_CONFLICT = {
  reason: 'away_has_bookings',
  details: {
    count: 2,
    bookings: [
      { id: 'booking-1', riderName: 'Lena Vogel', riders: 2, depositEgp: 1200 },
      { id: 'booking-2', riderName: 'Omar Said', riders: 1, depositEgp: 600 },
    ].map((booking) => ({ ...booking, offerTitle: 'First flights', start: '2027-03-26T08:00:00.000Z' })),
  },
};

export function buildActiveOffers(offerCount) {
  return Array.from({ length: offerCount }, (_, index) => buildOffer({ id: `active-${index}` }));
}
