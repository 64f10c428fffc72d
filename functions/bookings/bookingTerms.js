import { getChatClosingTime, getReminderTime } from '../domain/bookingDeadlines.js';
import { RefusalError } from '../runtime/RefusalError.js';

/** Returns the fields that a booking copies from its slot and offer, both when it is made and when it moves. */
export function getSessionFields({ slot, offer }) {
  return {
    slotId: slot.id,
    date: slot.date,
    start: slot.start,
    end: slot.end,
    offerId: offer.id,
    offerTitle: offer.title,
    spotCode: offer.spotCode,
    meetingPoint: offer.meetingPoint,
  };
}

/** Returns the deadlines that a confirmed booking stores for a `session` with `start` and `end`. */
export function getDeadlineFields(session, now) {
  const reminderAt = getReminderTime(session);
  return { chatClosesAt: getChatClosingTime(session), reminderAt: now <= reminderAt ? reminderAt : null };
}

export function assertExpectedTotal({ expectedTotalEgp, totalEgp }) {
  if (expectedTotalEgp === totalEgp) return;
  const message = `expectedTotalEgp (${expectedTotalEgp}) differs from totalEgp (${totalEgp})`;
  throw new RefusalError('price_changed', message, { totalEgp });
}

export function assertExpectedPolicy({ expectedPolicy, policy }) {
  if (expectedPolicy === policy) return;
  const message = `expectedPolicy "${expectedPolicy}" differs from policy "${policy}"`;
  throw new RefusalError('policy_changed', message, { policy });
}
