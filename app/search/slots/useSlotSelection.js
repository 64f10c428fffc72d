import { useState } from 'react';

import { getFreeSeats, getSlotRefusalReason, subtractBookingSeats } from '../../../functions/domain/availability';
import { useNow } from '../../../hooks/useNow';
import { useQuery } from '../../../hooks/useQuery';

function listSlotOptions({ provider, offer, date, slots, movedBooking, now }) {
  const providerSlots = movedBooking ? subtractBookingSeats(slots, movedBooking) : slots;
  const context = { provider, offer, providerSlots, riders: movedBooking?.riders ?? 1, now };

  return slots
    .filter((slot) => slot.offerId === offer.id && slot.date === date)
    .map((slot) => ({
      ...slot,
      freeSeats: getFreeSeats(slot),
      refusalReason: slot.id === movedBooking?.slotId ? 'same_slot' : getSlotRefusalReason({ ...context, slot }),
    }))
    .filter(({ refusalReason }) => refusalReason !== 'slot_started');
}

/**
 * Returns the `slots` of `offer` on `date`, each with `freeSeats` and `refusalReason`, and the `selectedSlot` while it
 * is open. The first open slot with `preferredSeats` is preselected. `movedBooking` is the booking to move, if any.
 */
export function useSlotSelection({ provider, offer, date, preferredSeats = 1, movedBooking }) {
  const now = useNow();
  const params = date && { providerId: provider.id, date, durationMin: offer.durationMin };
  const slotsQuery = useQuery('listSlotsAroundDate', params);
  const [selection, setSelection] = useState(null);
  const selectSlot = (slot) => setSelection({ date, slotId: slot.id });

  const slots = listSlotOptions({ provider, offer, date, slots: slotsQuery.data ?? [], movedBooking, now });
  const openSlots = slots.filter(({ refusalReason }) => !refusalReason);

  // The preselection is stored, so that a slot that fills up is never replaced by another time without a tap.
  if (selection?.date !== date && openSlots.length > 0) {
    selectSlot(openSlots.find(({ freeSeats }) => freeSeats >= preferredSeats) ?? openSlots[0]);
  }

  return { slotsQuery, slots, selectedSlot: openSlots.find(({ id }) => id === selection?.slotId), selectSlot };
}
