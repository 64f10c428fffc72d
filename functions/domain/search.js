import { isAwayInRange, isAwayOnDate } from './availability.js';
import { getCoastDate, getCoastTime } from './coastTime.js';

/** `fromDate` and `toDate` are set together. A null or empty value does not filter. */
export const DEFAULT_FILTERS = {
  fromDate: null,
  toDate: null,
  riders: 1,
  languages: [],
  level: null,
  minPriceEgp: null,
  maxPriceEgp: null,
  providerTypes: [],
};

function compareNullLast(first, second) {
  if (first === second) return 0;
  if (first === null) return 1;
  return second === null || first < second ? -1 : 1;
}

const COMPARATORS = {
  rating: ({ listing: first }, { listing: second }) =>
    second.ratingAvg - first.ratingAvg || second.ratingCount - first.ratingCount,
  price: (first, second) => compareNullLast(first.lowestPriceEgp, second.lowestPriceEgp),
  soonest: (first, second) => compareNullLast(first.nextOpenDate, second.nextOpenDate),
};
export const SORT_ORDERS = Object.keys(COMPARATORS);

function matchesAny(selectedValues, values) {
  return selectedValues.length === 0 || selectedValues.some((value) => values.includes(value));
}

function matchesOfferTerms(offer, { languages, level, minPriceEgp, maxPriceEgp, riders }) {
  return (
    matchesAny(languages, offer.languages) &&
    (level === null || offer.level === level) &&
    (minPriceEgp === null || offer.priceEgp >= minPriceEgp) &&
    (maxPriceEgp === null || offer.priceEgp <= maxPriceEgp) &&
    offer.maxRiders >= riders
  );
}

function matchesOnProfile(listing, { languages, level, minPriceEgp, maxPriceEgp, fromDate }) {
  const hasOfferFilter = [level, minPriceEgp, maxPriceEgp, fromDate].some((value) => value !== null);
  return Object.keys(listing.offers).length === 0 && !hasOfferFilter && matchesAny(languages, listing.languages);
}

function createOpenDatePredicate(offer, listing, { riders, today, currentTime }) {
  return (date) =>
    (date > today || (date === today && offer.openDates[date].lastStartTime > currentTime)) &&
    offer.openDates[date].freeSeats >= riders &&
    !isAwayOnDate(listing, date);
}

/** Returns, in order, the dates on which `offer`, an entry of `listing.offers`, still has a slot for `riders`. */
export function listOpenDates(offer, listing, { riders, today, currentTime }) {
  const isOpenOnDate = createOpenDatePredicate(offer, listing, { riders, today, currentTime });
  return Object.keys(offer.openDates).filter(isOpenOnDate).sort();
}

/** Runs for every offer on each filter change, so it takes the minimum in one pass instead of sorting. */
function findNextOpenDate(offer, listing, criteria) {
  const { fromDate, toDate } = criteria;
  const isInRange = (date) => fromDate === null || (fromDate <= date && date <= toDate);
  const isOpenOnDate = createOpenDatePredicate(offer, listing, criteria);

  let nextDate = null;
  for (const date of Object.keys(offer.openDates)) {
    if ((nextDate === null || date < nextDate) && isInRange(date) && isOpenOnDate(date)) nextDate = date;
  }
  return nextDate;
}

function createResult({ listing, offers, isAway }) {
  return {
    listing,
    isAway,
    offers,
    levels: [...new Set(offers.map((offer) => offer.level))],
    lowestPriceEgp: offers.length > 0 ? Math.min(...offers.map((offer) => offer.priceEgp)) : null,
    nextOpenDate: offers.map((offer) => offer.nextOpenDate).sort(compareNullLast)[0] ?? null,
  };
}

function matchListing(listing, criteria) {
  if (!matchesAny(criteria.providerTypes, [listing.type])) return null;

  const offers = Object.entries(listing.offers)
    .filter(([, offer]) => matchesOfferTerms(offer, criteria))
    .map(([id, offer]) => ({ ...offer, id, nextOpenDate: findNextOpenDate(offer, listing, criteria) }));
  if (offers.length === 0 && !matchesOnProfile(listing, criteria)) return null;
  if (criteria.fromDate === null)
    return createResult({ listing, offers, isAway: isAwayOnDate(listing, criteria.today) });

  const openOffers = offers.filter((offer) => offer.nextOpenDate !== null);
  if (openOffers.length > 0) return createResult({ listing, offers: openOffers, isAway: false });
  return isAwayInRange(listing, criteria) ? createResult({ listing, offers, isAway: true }) : null;
}

function compareOfferPresence(first, second) {
  return Number(first.lowestPriceEgp === null) - Number(second.lowestPriceEgp === null);
}

/**
 * Filters and sorts one spot's listings. A result's `offers` are the matching ones. `awayResults` are the providers who
 * match except for being away.
 */
export function searchListings({ listings, filters, sortOrder, now }) {
  const criteria = { ...filters, today: getCoastDate(now), currentTime: getCoastTime(now) };
  const matches = listings
    .map((listing) => matchListing(listing, criteria))
    .filter(Boolean)
    .sort(
      (first, second) =>
        compareOfferPresence(first, second) ||
        COMPARATORS[sortOrder](first, second) ||
        COMPARATORS.rating(first, second),
    );
  return { results: matches.filter((match) => !match.isAway), awayResults: matches.filter((match) => match.isAway) };
}
