import { getCoastDate } from '../domain/coastTime.js';
import { MAX_SLOTS_PER_CALL } from '../domain/limits.js';
import { expandSlotPattern } from '../domain/slotPattern.js';
import { refreshListings } from '../listings/refreshListings.js';
import { readDocumentBatch, requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { buildSlots } from './buildSlots.js';
import { assertCapacityWithinOffer, assertDateWithinHorizon } from './calendarLimits.js';

function assertPublishableOffer({ provider, offer }) {
  if (provider.verificationStatus !== 'verified') {
    const message = `provider "${provider.id}" has verificationStatus "${provider.verificationStatus}"`;
    throw new RefusalError('provider_not_verified', message);
  }
  if (!offer.active) throw new RefusalError('offer_inactive', `offerId "${offer.id}" is not active`);
}

function expandWithinLimits({ pattern, provider, now }) {
  // Both ends are bounded first, so that a range of centuries is never expanded.
  assertDateWithinHorizon({ fieldName: 'toDate', date: pattern.toDate, now });
  const today = getCoastDate(now);
  const fromDate = pattern.fromDate < today ? today : pattern.fromDate;

  const expansion = expandSlotPattern({ pattern: { ...pattern, fromDate }, provider, now });
  const slotCount = expansion.occurrences.length;
  if (slotCount > MAX_SLOTS_PER_CALL) {
    const message = `the pattern has ${slotCount} slots, above the limit of ${MAX_SLOTS_PER_CALL}`;
    throw new RefusalError('too_many_slots', message, { slotCount, limit: MAX_SLOTS_PER_CALL });
  }
  return expansion;
}

/** Creates the `slots` that do not exist and reopens those that are closed. Returns their ids. */
async function writeSlots({ db }, transaction, slots) {
  if (slots.length === 0) return [];

  const references = slots.map((slot) => db.doc(`slots/${slot.id}`));
  const storedSlots = await readDocumentBatch(references, transaction);
  const slotIds = [];
  for (const [index, { id, ...fields }] of slots.entries()) {
    const storedSlot = storedSlots[index];
    if (storedSlot && !storedSlot.closedAt) continue;

    const booked = storedSlot?.booked ?? 0;
    transaction.set(references[index], { ...fields, booked, capacity: Math.max(fields.capacity, booked) });
    slotIds.push(id);
  }
  return slotIds;
}

/** `skippedCount` counts the occurrences from today on that have started, fall in the away period or already exist. */
export async function createSlots(dependencies, { offerId, capacity, ...pattern }, caller) {
  const { db, clock } = dependencies;
  const { slotIds, expansion } = await db.runTransaction(async (transaction) => {
    const provider = await requireDocument(db.doc(`providers/${caller.uid}`), transaction);
    const offer = await requireDocument(db.doc(`offers/${offerId}`), transaction, { providerId: caller.uid });
    assertPublishableOffer({ provider, offer });
    assertCapacityWithinOffer({ capacity, offer });

    const expansion = expandWithinLimits({ pattern, provider, now: clock.getNow() });
    const slots = buildSlots({ offer, occurrences: expansion.occurrences, capacity });
    return { slotIds: await writeSlots(dependencies, transaction, slots), expansion };
  });

  const { occurrences, pastCount, awayCount } = expansion;
  await refreshListings(dependencies, { providerId: caller.uid, dates: occurrences.map(({ date }) => date) });
  return { slotIds, skippedCount: pastCount + awayCount + occurrences.length - slotIds.length };
}
