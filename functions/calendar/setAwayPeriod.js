import { max } from 'date-fns/max';

import { applyCancellations } from '../bookings/applyCancellation.js';
import { addDaysToDate, getCoastDate, getCoastInstant } from '../domain/coastTime.js';
import { refreshListings } from '../listings/refreshListings.js';
import { addWaitlistTask, notifyWaitingRiders } from '../notices/notifyWaitingRiders.js';
import { tryIssueRefunds } from '../payments/issueRefund.js';
import { readDocuments, requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { assertDateWithinHorizon } from './calendarLimits.js';

function hasPeriodStarted({ awayFrom }, now) {
  return awayFrom !== null && awayFrom <= getCoastDate(now);
}

function readAffectedBookings({ db }, transaction, { providerId, awayFrom, awayUntil, now }) {
  const query = db
    .collection('bookings')
    .where('providerId', '==', providerId)
    .where('status', 'in', ['held', 'confirmed'])
    .where('start', '>=', max([now, getCoastInstant(awayFrom)]))
    .where('start', '<', getCoastInstant(addDaysToDate(awayUntil, 1)));
  return readDocuments(query, transaction);
}

function assertCancellationAccepted(affectedBookings, { shouldCancelBookings, expectedBookingCount }) {
  const bookings = affectedBookings
    .filter(({ status }) => status === 'confirmed')
    .map(({ id, riderName, offerTitle, start, riders, depositEgp }) => ({
      id,
      riderName,
      offerTitle,
      start: start.toISOString(),
      riders,
      depositEgp,
    }));
  const count = bookings.length;
  const isCountExpected = expectedBookingCount === undefined || expectedBookingCount === count;
  if (count === 0 || (shouldCancelBookings && isCountExpected)) return;

  const cause = shouldCancelBookings
    ? `expectedBookingCount is ${expectedBookingCount}`
    : 'shouldCancelBookings is not true';
  const message = `the away period has ${count} confirmed bookings and ${cause}`;
  throw new RefusalError('away_has_bookings', message, { count, bookings });
}

/** The period and its cancellations commit together, so no booking is left inside it. */
async function applyAwayPeriod(dependencies, transaction, { providerId, input, now }) {
  const period = { awayFrom: input.awayFrom, awayUntil: input.awayUntil };
  const providerReference = dependencies.db.doc(`providers/${providerId}`);
  const provider = await requireDocument(providerReference, transaction);
  const bookings = await readAffectedBookings(dependencies, transaction, { ...period, providerId, now });
  assertCancellationAccepted(bookings, input);

  await applyCancellations(dependencies, transaction, { bookings, role: 'pro', cancelReason: 'away', now });
  transaction.update(providerReference, period);
  const hasReturned = hasPeriodStarted(provider, now) && !hasPeriodStarted(period, now);
  if (hasReturned) addWaitlistTask(dependencies, transaction, providerId);
  return bookings;
}

/** Replaces the provider's away period. Unpaid holds inside it end without `shouldCancelBookings`. */
export async function setAwayPeriod(dependencies, input, { uid: providerId }) {
  const { db, clock } = dependencies;
  const { awayUntil } = input;
  const now = clock.getNow();
  if (awayUntil < getCoastDate(now)) throw new RefusalError('date_in_past', `awayUntil (${awayUntil}) is before today`);
  assertDateWithinHorizon({ fieldName: 'awayUntil', date: awayUntil, now });

  const bookings = await db.runTransaction((transaction) =>
    applyAwayPeriod(dependencies, transaction, { providerId, input, now }),
  );

  await refreshListings(dependencies, { providerId, dates: bookings.map(({ date }) => date) });
  await notifyWaitingRiders(dependencies, providerId);
  for (const { id } of bookings) await tryIssueRefunds(dependencies, id);
}
