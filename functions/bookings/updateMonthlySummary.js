import { FieldValue } from 'firebase-admin/firestore';

import { ATTENDED_STATUSES } from '../domain/bookingTransitions.js';
import { getMonth } from '../domain/coastTime.js';

const ZERO_TOTALS = { sessionCount: 0, riderCount: 0, cashReceivedEgp: 0, cashOutstandingEgp: 0 };

function getBookingTotals({ status, riders, cashDueEgp, cashReceived }) {
  if (!ATTENDED_STATUSES.includes(status)) return ZERO_TOTALS;
  return {
    sessionCount: 1,
    riderCount: riders,
    cashReceivedEgp: cashReceived ? cashDueEgp : 0,
    cashOutstandingEgp: cashReceived ? 0 : cashDueEgp,
  };
}

/** Adds the difference between two states of a booking to its month. An attended booking cannot change month. */
export function updateMonthlySummary(db, transaction, { before, after }) {
  const oldTotals = getBookingTotals(before);
  const deltas = Object.entries(getBookingTotals(after)).map(([name, total]) => [name, total - oldTotals[name]]);
  if (deltas.every(([, delta]) => delta === 0)) return;

  const { providerId } = after;
  const month = getMonth(after.date);
  const increments = Object.fromEntries(deltas.map(([name, delta]) => [name, FieldValue.increment(delta)]));
  const reference = db.doc(`monthlySummaries/${providerId}_${month}`);
  transaction.set(reference, { providerId, month, ...increments }, { merge: true });
}
