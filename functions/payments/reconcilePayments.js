import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';

import { readDocument } from '../runtime/documents.js';
import { forEachDocument } from '../runtime/forEachDocument.js';
import { issueRefund } from './issueRefund.js';
import { recordPaymentResult, syncPayment } from './syncPayment.js';

// A pending payment is checked on every run for a day, then daily, and is recorded as failed after 30 days. The cost
// of a run therefore depends on recent payments only.
const CHECK_INTERVAL_HOURS = 24;
const PAYMENT_TIMEOUT_HOURS = 30 * 24;

function postponeCheck({ db, clock }, paymentId) {
  const reference = db.doc(`payments/${paymentId}`);
  return db.runTransaction(async (transaction) => {
    const { status } = await readDocument(reference, transaction);
    if (status !== 'pending') return;
    transaction.update(reference, {
      nextCheckAt: addHours(clock.getNow(), CHECK_INTERVAL_HOURS),
      walletChecksum: null,
    });
  });
}

async function reconcilePayment(dependencies, payment) {
  if ((await syncPayment(dependencies, payment)) !== 'pending') return;

  const ageHours = differenceInHours(dependencies.clock.getNow(), payment.createdAt);
  if (ageHours >= PAYMENT_TIMEOUT_HOURS) {
    await recordPaymentResult(dependencies, payment.id, { status: 'failed', amountEgp: payment.amountEgp });
  } else if (ageHours >= CHECK_INTERVAL_HOURS) {
    await postponeCheck(dependencies, payment.id);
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
