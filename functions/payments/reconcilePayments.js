import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';

import { forEachDocument } from '../runtime/forEachDocument.js';
import { issueRefund } from './issueRefund.js';
import { recordPaymentFailure, updatePendingPayment } from './paymentRecords.js';
import { syncPayment } from './syncPayment.js';

// A pending payment is checked on every run for a day, then daily, and is recorded as failed after 30 days. The cost
// of a run therefore depends on recent payments only.
const CHECK_INTERVAL_HOURS = 24;
const PAYMENT_TIMEOUT_HOURS = 30 * 24;

async function reconcilePayment(dependencies, payment) {
  const now = dependencies.clock.getNow();
  const ageHours = differenceInHours(now, payment.createdAt);
  // Scheduled before the gateway call, so that a payment whose check always throws also backs off.
  if (ageHours >= CHECK_INTERVAL_HOURS) {
    await updatePendingPayment(dependencies, payment.id, { nextCheckAt: addHours(now, CHECK_INTERVAL_HOURS) });
  }

  const status = await syncPayment(dependencies, payment);
  if (status === 'pending' && ageHours >= PAYMENT_TIMEOUT_HOURS) await recordPaymentFailure(dependencies, payment.id);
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
