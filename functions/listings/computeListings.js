import { addDaysToDate, getCoastDate, listDates } from '../domain/coastTime.js';
import { MAX_DAYS_AHEAD } from '../domain/limits.js';
import { buildListings, getOpenDates, selectListedOffers } from '../domain/listings.js';
import { readDocument, readDocuments } from '../runtime/documents.js';
import { readListings } from './listingDocuments.js';
import { readSlotWindows } from './slotWindows.js';

function includesDate({ fromDate, toDate }, date) {
  return fromDate <= date && date <= toDate;
}

function mergeOpenDates({ provider, offer, storedOpenDates, slotWindows, now }) {
  const today = getCoastDate(now);
  const unchangedEntries = Object.entries(storedOpenDates).filter(
    ([date]) => date >= today && !slotWindows.some((slotWindow) => includesDate(slotWindow, date)),
  );
  const recomputedEntries = slotWindows.flatMap((slotWindow) => {
    const slots = slotWindow.slots.filter((slot) => includesDate(slotWindow, slot.date));
    const providerSlots = slotWindow.slots.filter((slot) => slot.booked > 0);
    return Object.entries(getOpenDates({ provider, offer, slots, providerSlots, now }));
  });
  return Object.fromEntries([...unchangedEntries, ...recomputedEntries]);
}

/**
 * Returns `{ storedListings, listings }`: a provider's listings as they are and as they should be. It reads the slots
 * of `dates`, or of every upcoming date if `dates` is omitted or an offer is not listed yet. It writes nothing.
 */
export async function computeListings(dependencies, transaction, { providerId, dates }) {
  const { db, clock } = dependencies;
  const offersQuery = db.collection('offers').where('providerId', '==', providerId).where('active', '==', true);
  const [provider, activeOffers, storedListings] = await Promise.all([
    readDocument(db.doc(`providers/${providerId}`), transaction),
    readDocuments(offersQuery, transaction),
    readListings(dependencies, transaction, providerId),
  ]);
  if (provider?.verificationStatus !== 'verified') return { storedListings, listings: [] };

  const now = clock.getNow();
  const today = getCoastDate(now);
  const listedOffers = selectListedOffers(activeOffers);
  const storedOffers = Object.assign({}, ...storedListings.map((listing) => listing.offers));
  const isIncremental = dates !== undefined && listedOffers.every((offer) => Object.hasOwn(storedOffers, offer.id));
  const slotWindows = await readSlotWindows(dependencies, transaction, {
    providerId,
    dates: isIncremental ? dates : listDates(today, addDaysToDate(today, MAX_DAYS_AHEAD)),
  });

  const offers = listedOffers.map((offer) => {
    const storedOpenDates = storedOffers[offer.id]?.openDates ?? {};
    return { ...offer, openDates: mergeOpenDates({ provider, offer, storedOpenDates, slotWindows, now }) };
  });
  return { storedListings, listings: buildListings({ provider, offers }) };
}
