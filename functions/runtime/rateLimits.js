import { subMinutes } from 'date-fns/subMinutes';

import { RATE_LIMITS } from '../domain/limits.js';
import { readDocument } from './documents.js';
import { RefusalError } from './RefusalError.js';

/**
 * Refuses if `userId` has reached the sliding-window limit `RATE_LIMITS[limitName]`. Otherwise returns a function that
 * counts one event, to be called once the transaction's reads are done.
 */
export async function checkRateLimit({ db, clock }, transaction, { limitName, userId }) {
  const { maxCount, windowMinutes, reason } = RATE_LIMITS[limitName];
  const now = clock.getNow();
  const reference = db.doc(`rateLimits/${userId}_${limitName}`);
  const counter = await readDocument(reference, transaction);

  const windowStartMs = subMinutes(now, windowMinutes).getTime();
  const eventTimesMs = (counter?.eventTimesMs ?? []).filter((timeMs) => timeMs > windowStartMs);
  if (eventTimesMs.length >= maxCount) {
    const message = `user "${userId}" reached the ${limitName} limit of ${maxCount} in ${windowMinutes} minutes`;
    throw new RefusalError(reason, message, { limit: maxCount, windowMinutes });
  }
  return () => transaction.set(reference, { userId, eventTimesMs: [...eventTimesMs, now.getTime()] });
}
