import { DEFAULT_FILTERS, searchListings } from '../../../functions/domain/search.js';
import { NOW } from '../../support/builders.js';

const DEFAULT_OFFER = {
  level: 'beginner',
  languages: ['de', 'en'],
  priceEgp: 3000,
  maxRiders: 4,
  openDates: buildOpenDates('2027-03-16'),
};

export function buildOpenDates(...dates) {
  return Object.fromEntries(dates.map((date) => [date, { freeSeats: 2, lastStartTime: '14:00' }]));
}

/** Each item of `offers` overrides DEFAULT_OFFER. */
export function buildListing({ offers = [{}], ...overrides } = {}) {
  return {
    providerId: 'pro-1',
    type: 'instructor',
    languages: ['de', 'en', 'ar'],
    ratingAvg: 0,
    ratingCount: 0,
    awayFrom: null,
    awayUntil: null,
    offers: Object.fromEntries(offers.map((offer, index) => [`offer-${index}`, { ...DEFAULT_OFFER, ...offer }])),
    ...overrides,
  };
}

export function runSearch(listings, { sortOrder = 'rating', now = NOW, ...filters } = {}) {
  return searchListings({ listings, filters: { ...DEFAULT_FILTERS, ...filters }, sortOrder, now });
}
