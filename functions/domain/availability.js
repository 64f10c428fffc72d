export function getFreeSeats(slot) {
  return slot.capacity - slot.booked;
}

/** `provider` is any object with the inclusive dates `awayFrom` and `awayUntil`, such as a listing. */
export function isAwayOnDate(provider, date) {
  return isAwayInRange(provider, { fromDate: date, toDate: date });
}

export function isAwayInRange({ awayFrom, awayUntil }, { fromDate, toDate }) {
  return Boolean(awayUntil) && awayFrom <= toDate && fromDate <= awayUntil;
}

function getInstructorCount(provider) {
  return provider.type === 'instructor' ? 1 : provider.instructorCount;
}

/** `providerSlots` must include every slot of the provider that has bookings and overlaps `slot`. */
export function hasFreeInstructor({ slot, provider, providerSlots }) {
  if (slot.booked > 0) return true;

  const occupiedSlots = providerSlots.filter(
    (other) => other.booked > 0 && other.start < slot.end && slot.start < other.end,
  );
  const countOccupiedAt = (instant) =>
    occupiedSlots.filter(({ start, end }) => start <= instant && instant < end).length;
  // Concurrency only rises when a slot starts, so its maximum is at one of the start instants.
  return occupiedSlots.every(({ start }) => countOccupiedAt(start) < getInstructorCount(provider));
}

/** Returns why `riders` seats of `slot` cannot be taken at `now`, or null if the slot is open. */
export function getSlotRefusalReason({ slot, offer, provider, providerSlots, riders, now }) {
  if (provider.verificationStatus !== 'verified') return 'provider_not_verified';
  if (!offer.active) return 'offer_inactive';
  if (slot.start <= now) return 'slot_started';
  if (slot.closedAt) return 'slot_closed';
  if (isAwayOnDate(provider, slot.date)) return 'provider_away';
  if (riders > offer.maxRiders) return 'too_many_riders';
  if (riders > getFreeSeats(slot)) return 'slot_full';
  if (!hasFreeInstructor({ slot, provider, providerSlots })) return 'instructor_busy';
  return null;
}

/** Returns `slots` as they would be without `booking`, so that a booking does not block its own move. */
export function subtractBookingSeats(slots, booking) {
  return slots.map((slot) => (slot.id === booking.slotId ? { ...slot, booked: slot.booked - booking.riders } : slot));
}
