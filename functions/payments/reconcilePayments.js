import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';

import { forEachDocument } from '../runtime/forEachDocument.js';
import { issueRefund } from './issueRefund.js';
import { updatePendingPayment } from './paymentRecords.js';
import { recordPaymentFailure, syncPayment } from './syncPayment.js';

// A pending payment is checked on every run for a day, then daily, and is recorded as failed after 30 days. The cost
// of a run therefore depends on recent payments only.
const CHECK_INTERVAL_HOURS = 24;
const PAYMENT_TIMEOUT_HOURS = 30 * 24;

async function reconcilePayment(dependencies, payment) {
  if ((await syncPayment(dependencies, payment)) !== 'pending') return;

  const now = dependencies.clock.getNow();
  const ageHours = differenceInHours(now, payment.createdAt);
  if (ageHours >= PAYMENT_TIMEOUT_HOURS) {
    await recordPaymentFailure(dependencies, payment.id);
  } else if (ageHours >= CHECK_INTERVAL_HOURS) {
    await updatePendingPayment(dependencies, payment.id, { nextCheckAt: addHours(now, CHECK_INTERVAL_HOURS) });
  }
}

/** Finishes the payments and refunds that a closed app, a gateway fault or a crash left pending. */
export async function reconcilePayments(dependencies) {
  const { db, clock } = dependencies;
  const paymentsQuery = db.collection('payments').where('nextCheckAt', '<=', clock.getNow());
  const refundsQuery = db.collection('refunds').where('status', '==', 'pending');

  const paymentsResult = await forEachDocument(paymentsQuery, (payment) => reconcilePayment(dependencies, payment));
  const refundsResult = await forEachDocument(refundsQuery, (refund) => issueRefund(dependencies, refund));
  return { failureCount: paymentsResult.failureCount + refundsResult.failureCount };
}
