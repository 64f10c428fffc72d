import { refreshListings } from '../listings/refreshListings.js';
import { readDocumentBatch } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';

/** Removes all of `slotIds` or none. A slot that is already removed is ignored, so a retry succeeds. */
export async function removeSlots(dependencies, { slotIds }, caller) {
  const { db } = dependencies;
  const references = [...new Set(slotIds)].map((slotId) => db.doc(`slots/${slotId}`));
  const removedSlots = await db.runTransaction(async (transaction) => {
    const slots = (await readDocumentBatch(references, transaction)).filter(Boolean);
    const foreignSlot = slots.find((slot) => slot.providerId !== caller.uid);
    if (foreignSlot) throw new RefusalError('not_found', `slotId "${foreignSlot.id}" does not exist for this caller`);

    const bookedSlotIds = slots.filter((slot) => slot.booked > 0).map((slot) => slot.id);
    if (bookedSlotIds.length > 0) {
      const message = `slotIds [${bookedSlotIds.join(', ')}] have booked seats`;
      throw new RefusalError('slot_has_bookings', message, { count: bookedSlotIds.length });
    }

    for (const slot of slots) transaction.delete(db.doc(`slots/${slot.id}`));
    return slots;
  });

  await refreshListings(dependencies, { providerId: caller.uid, dates: removedSlots.map((slot) => slot.date) });
  return { removedCount: removedSlots.length };
}
