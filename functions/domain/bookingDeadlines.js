// Every period is elapsed time, so a DST change does not lengthen or shorten it.
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';

export const COMPLETION_HOURS = 24;
const HOLD_MINUTES = 10;
const REVIEW_DAYS = 60;
const CHAT_DAYS = 7;

export function getHoldExpiry(now) {
  return addMinutes(now, HOLD_MINUTES);
}

/** Returns the seconds left of a hold made at `heldAt`, or null if `now` lies outside the hold. */
export function getHoldSecondsLeft({ heldAt, now }) {
  const expiresAt = getHoldExpiry(heldAt);
  return heldAt <= now && now < expiresAt ? Math.ceil((expiresAt - now) / 1000) : null;
}

export function getScanWindow({ start }) {
  return { opensAt: subHours(start, 2), closesAt: addHours(start, 3) };
}

export function getCompletionTime({ start }) {
  return addHours(start, COMPLETION_HOURS);
}

export function getReminderTime({ start }) {
  return subHours(start, 24);
}

export function getReviewDeadline({ end }) {
  return addHours(end, REVIEW_DAYS * 24);
}

export function getChatClosingTime({ end }) {
  return addHours(end, CHAT_DAYS * 24);
}

export function getRescheduleExpiry({ start }, now) {
  return min([addHours(now, 48), start]);
}
