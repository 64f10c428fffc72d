import { refreshListings } from '../listings/refreshListings.js';
import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { assertCapacityWithinOffer } from './calendarLimits.js';

export async function setSlotCapacity(dependencies, { slotId, capacity }, caller) {
  const { db } = dependencies;
  const { date } = await db.runTransaction(async (transaction) => {
    const slotReference = db.doc(`slots/${slotId}`);
    const slot = await requireDocument(slotReference, transaction, { providerId: caller.uid });
    if (capacity < slot.booked) {
      const message = `capacity (${capacity}) is below booked (${slot.booked}) for slotId "${slotId}"`;
      throw new RefusalError('capacity_below_booked', message, { count: slot.booked });
    }
    // A decrease is allowed even above maxRiders, which the provider may have lowered after the slot was booked.
    if (capacity > slot.capacity) {
      const offer = await requireDocument(db.doc(`offers/${slot.offerId}`), transaction);
      assertCapacityWithinOffer({ capacity, offer });
    }

    transaction.update(slotReference, { capacity });
    return slot;
  });
  await refreshListings(dependencies, { providerId: caller.uid, dates: [date] });
}
