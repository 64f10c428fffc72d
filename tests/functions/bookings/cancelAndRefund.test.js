import { cancelAndRefund } from '../../../functions/bookings/cancelAndRefund.js';
import { addRefund } from '../../../functions/payments/refundRecords.js';
import { createConfirmedBooking, createHeldBooking, readBooking } from '../../support/bookingFactories.js';
import { NOW } from '../../support/builders.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

function cancelAsProvider(booking) {
  return cancelAndRefund(backend, { bookingId: booking.id, role: 'pro', cancelReason: 'account_deleted', now: NOW });
}

test('ends a hold without a refund', async () => {
  const { booking } = await createHeldBooking(backend);

  await cancelAsProvider(booking);

  expect(await readBooking(backend, booking)).toMatchObject({
    status: 'expired',
    cancelReason: 'account_deleted',
    refundEgp: 0,
  });
});

test('refunds once when repeated', async () => {
  const { booking } = await createConfirmedBooking(backend);
  await cancelAsProvider(booking);

  await cancelAsProvider(booking);

  expect(backend.paymentGateway.listRefunds()).toMatchObject([{ amountEgp: 600 }]);
});

test('evaluates the deadline and the policy at the given instant', async () => {
  const { booking } = await createConfirmedBooking(backend);
  backend.clock.setNow('2027-03-16T09:00:00Z');

  await cancelAndRefund(backend, { bookingId: booking.id, role: 'rider', cancelReason: 'account_deleted', now: NOW });

  expect(await readBooking(backend, booking)).toMatchObject({ status: 'cancelled_rider', refundEgp: 600 });
});

test('refunds a booking whose accounts and slot are deleted', async () => {
  const { booking, slot } = await createConfirmedBooking(backend);
  await backend.db.doc(`bookings/${booking.id}`).update({ riderId: null, providerId: null });
  await backend.db.doc(`slots/${slot.id}`).delete();

  await cancelAsProvider(booking);

  expect(await readBooking(backend, booking)).toMatchObject({ refundEgp: 600, refundStatus: 'issued' });
});

test('refunds only what remains of a partly refunded deposit', async () => {
  const { booking } = await createConfirmedBooking(backend);
  const [payment] = await backend.listDocuments('payments');
  await backend.db.runTransaction(async (transaction) =>
    addRefund(backend, transaction, { booking, payment, amountEgp: 450 }),
  );

  await cancelAsProvider(booking);

  expect(await readBooking(backend, booking)).toMatchObject({ refundEgp: 600, refundStatus: 'issued' });
});
