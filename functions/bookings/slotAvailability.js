import { subMinutes } from 'date-fns/subMinutes';

import { getFreeSeats, getSlotRefusalReason } from '../domain/availability.js';
import { DURATION_MIN_RANGE } from '../domain/limits.js';
import { readDocumentBatch, readDocuments } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';

/**
 * Returns everything that decides whether `slot` is open. Reading the slots that may overlap it inside `transaction`
 * is what stops two concurrent bookings from taking the same instructor.
 */
export async function readSlotContext({ db }, transaction, slot) {
  const overlapQuery = db
    .collection('slots')
    .where('providerId', '==', slot.providerId)
    .where('start', '>', subMinutes(slot.start, DURATION_MIN_RANGE.max))
    .where('start', '<', slot.end);
  const [[offer, provider], providerSlots] = await Promise.all([
    readDocumentBatch([db.doc(`offers/${slot.offerId}`), db.doc(`providers/${slot.providerId}`)], transaction),
    readDocuments(overlapQuery, transaction),
  ]);
  if (!offer || !provider) throw new RefusalError('not_found', `the provider of slotId "${slot.id}" is deleted`);
  return { slot, offer, provider, providerSlots };
}

export function assertSlotOpen({ slot, offer, provider, providerSlots, riders, now }) {
  const reason = getSlotRefusalReason({ slot, offer, provider, providerSlots, riders, now });
  if (reason === 'slot_full') {
    const count = getFreeSeats(slot);
    const message = `riders (${riders}) exceeds available seats (${count}) for slotId "${slot.id}"`;
    throw new RefusalError(reason, message, { count });
  }
  if (reason === 'too_many_riders') {
    const message = `riders (${riders}) exceeds maxRiders (${offer.maxRiders}) of offer "${offer.id}"`;
    throw new RefusalError(reason, message, { limit: offer.maxRiders });
  }
  if (reason) throw new RefusalError(reason, `slotId "${slot.id}" is not open: ${reason}`);
}
