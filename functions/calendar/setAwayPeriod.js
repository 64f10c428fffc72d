import { max } from 'date-fns/max';

import { cancelAndRefund } from '../bookings/cancelAndRefund.js';
import { addDaysToDate, getCoastDate, getCoastInstant } from '../domain/coastTime.js';
import { refreshListings } from '../listings/refreshListings.js';
import { readDocuments, requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { assertDateWithinHorizon } from './calendarLimits.js';

function readAffectedBookings({ db }, transaction, { providerId, awayFrom, awayUntil, now }) {
  const query = db
    .collection('bookings')
    .where('providerId', '==', providerId)
    .where('status', 'in', ['held', 'confirmed'])
    .where('start', '>=', max([now, getCoastInstant(awayFrom)]))
    .where('start', '<', getCoastInstant(addDaysToDate(awayUntil, 1)));
  return readDocuments(query, transaction);
}

function assertNoConfirmedBookings(affectedBookings) {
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
  if (bookings.length > 0) {
    const message = `the away period has ${bookings.length} confirmed bookings and shouldCancelBookings is not true`;
    throw new RefusalError('away_has_bookings', message, { count: bookings.length, bookings });
  }
}

/**
 * The period commits first, so nothing can be booked or confirmed in it while its bookings are being cancelled. After a
 * partial failure, the same call cancels the rest. Unpaid holds end without `shouldCancelBookings`.
 */
export async function setAwayPeriod(dependencies, { awayFrom, awayUntil, shouldCancelBookings }, { uid: providerId }) {
  const { db, clock } = dependencies;
  const now = clock.getNow();
  if (awayUntil < getCoastDate(now)) throw new RefusalError('date_in_past', `awayUntil (${awayUntil}) is before today`);
  assertDateWithinHorizon({ fieldName: 'awayUntil', date: awayUntil, now });

  const bookings = await db.runTransaction(async (transaction) => {
    const providerReference = db.doc(`providers/${providerId}`);
    await requireDocument(providerReference, transaction);
    const period = { providerId, awayFrom, awayUntil, now };
    const affectedBookings = await readAffectedBookings(dependencies, transaction, period);
    if (!shouldCancelBookings) assertNoConfirmedBookings(affectedBookings);

    transaction.update(providerReference, { awayFrom, awayUntil });
    return affectedBookings;
  });

  try {
    for (const { id } of bookings)
      await cancelAndRefund(dependencies, { bookingId: id, role: 'pro', cancelReason: 'away' });
  } finally {
    await refreshListings(dependencies, { providerId, dates: bookings.map(({ date }) => date) });
  }
}
