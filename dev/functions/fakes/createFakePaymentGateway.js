import { getFunctionsUrl } from '../../emulators.js';

function requireRecord(recordsByRef, reference) {
  if (!recordsByRef.has(reference)) throw new Error(`gateway reference "${reference}" is unknown`);
  return recordsByRef.get(reference);
}

/** A PaymentGateway whose payments stay pending until `settlePayment` is called. */
export function createFakePaymentGateway(clock) {
  const paymentsByRef = new Map();
  const refundsByRef = new Map();

  function listRefunds(paymentRef) {
    return [...refundsByRef.values()].filter((refund) => !paymentRef || refund.paymentRef === paymentRef);
  }

  function getRefundableEgp(paymentRef) {
    const payment = requireRecord(paymentsByRef, paymentRef);
    const capturedEgp = payment.status === 'succeeded' ? payment.amountEgp : 0;
    return listRefunds(paymentRef)
      .filter((refund) => refund.status !== 'failed')
      .reduce((remainingEgp, refund) => remainingEgp - refund.amountEgp, capturedEgp);
  }

  return {
    async createPayment({ idempotencyKey, amountEgp, method, walletPhone }) {
      const paymentRef = `payment_${idempotencyKey}`;
      if (!paymentsByRef.has(paymentRef)) {
        const status = method === 'wallet' && !walletPhone ? 'failed' : 'pending';
        paymentsByRef.set(paymentRef, { paymentRef, amountEgp, method, status });
      }
      const checkoutUrl = `${getFunctionsUrl()}/serveFakeCheckout?${new URLSearchParams({ paymentRef })}`;
      return method === 'card' ? { paymentRef, checkoutUrl } : { paymentRef };
    },
    async getPayment(paymentRef) {
      const { status, amountEgp, paidAt } = requireRecord(paymentsByRef, paymentRef);
      return { status, amountEgp, paidAt };
    },
    async refundPayment({ idempotencyKey, paymentRef, amountEgp }) {
      const refundRef = `refund_${idempotencyKey}`;
      if (refundsByRef.has(refundRef)) return { refundRef };

      const refundableEgp = getRefundableEgp(paymentRef);
      if (amountEgp > refundableEgp) {
        throw new Error(`amountEgp (${amountEgp}) exceeds the refundable ${refundableEgp} of "${paymentRef}"`);
      }
      refundsByRef.set(refundRef, { refundRef, paymentRef, amountEgp, status: 'succeeded' });
      return { refundRef };
    },
    async getRefund(refundRef) {
      return { status: requireRecord(refundsByRef, refundRef).status };
    },

    /** Acts as the payer. A payment that is already settled keeps its status. */
    settlePayment(paymentRef, status) {
      const payment = requireRecord(paymentsByRef, paymentRef);
      if (payment.status !== 'pending') return;
      payment.status = status;
      if (status === 'succeeded') payment.paidAt = clock.getNow();
    },
    setRefundStatus(refundRef, status) {
      requireRecord(refundsByRef, refundRef).status = status;
    },
    listPayments: () => [...paymentsByRef.values()],
    listRefunds,
  };
}
