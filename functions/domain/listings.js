// The search projection of a provider: one listing per spot, which `search.js` filters.
import { getFreeSeats, getSlotRefusalReason } from './availability.js';
import { getCoastTime } from './coastTime.js';

/** An offer that is open on all 366 dates takes about 30 kB, so this many fit in a 1 MiB document. */
export const MAX_LISTED_OFFERS_PER_SPOT = 30;

/** Returns the active `offers` that search shows: at each spot, the cheapest MAX_LISTED_OFFERS_PER_SPOT. */
export function selectListedOffers(offers) {
  const sortedOffers = [...offers].sort((first, second) => first.priceEgp - second.priceEgp);
  const spotCodes = [...new Set(offers.map((offer) => offer.spotCode))];
  return spotCodes.flatMap((spotCode) =>
    sortedOffers.filter((offer) => offer.spotCode === spotCode).slice(0, MAX_LISTED_OFFERS_PER_SPOT),
  );
}

/**
 * Returns the `openDates` of `offer` for the dates of `slots`, which are in start order. `providerSlots` must include
 * every booked slot that overlaps one of them.
 */
export function getOpenDates({ provider, offer, slots, providerSlots, now }) {
  // The search filter applies the away period, so that changing it needs no slot reads.
  const context = { provider: { ...provider, awayFrom: null, awayUntil: null }, offer, providerSlots, riders: 1, now };
  const openSlots = slots.filter((slot) => slot.offerId === offer.id && !getSlotRefusalReason({ ...context, slot }));

  const openDates = {};
  for (const slot of openSlots) {
    const freeSeats = Math.max(getFreeSeats(slot), openDates[slot.date]?.freeSeats ?? 0);
    openDates[slot.date] = { freeSeats, lastStartTime: getCoastTime(slot.start) };
  }
  return openDates;
}

export function pickListedProviderFields(provider) {
  const { type, displayName, photoUrl, coverUrl, languages, ticked, ratingAvg, ratingCount, awayFrom, awayUntil } =
    provider;
  return { type, displayName, photoUrl, coverUrl, languages, ticked, ratingAvg, ratingCount, awayFrom, awayUntil };
}

export function pickListedOfferFields({ level, languages, priceEgp, maxRiders }) {
  return { level, languages, priceEgp, maxRiders };
}

/** Returns the listings of a verified `provider` in id order. Each of `offers` has its `openDates`. */
export function buildListings({ provider, offers }) {
  const spotCodes = [...new Set([...provider.spots, ...offers.map((offer) => offer.spotCode)])].sort();
  return spotCodes.map((spotCode) => {
    const offerEntries = offers
      .filter((offer) => offer.spotCode === spotCode)
      .map((offer) => [offer.id, { ...pickListedOfferFields(offer), openDates: offer.openDates }]);
    return {
      id: `${provider.id}_${spotCode}`,
      providerId: provider.id,
      spotCode,
      ...pickListedProviderFields(provider),
      offers: Object.fromEntries(offerEntries),
    };
  });
}
