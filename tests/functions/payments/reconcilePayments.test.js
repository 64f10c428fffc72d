import {
  cancelBooking,
  createConfirmedBooking,
  createHeldBooking,
  readBookedSeats,
  readBooking,
  startPayment,
} from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

const WALLET_INPUT = { method: 'wallet', walletPhone: '01001234567' };

function reconcileAt(instant = backend.clock.getNow()) {
  backend.clock.setNow(instant);
  return backend.runJob('reconcilePayments');
}

describe('a payment that succeeds after its seat was resold', () => {
  let scenario;
  beforeEach(async () => {
    scenario = await createHeldBooking(backend, { slot: { capacity: 1 } });
    const paymentRef = await startPayment(scenario);
    backend.clock.setNow('2027-03-10T08:11:00Z');
    await backend.runJob('expireHolds');
    await createConfirmedBooking(backend, { ...scenario, rider: await createRider(backend) });
    backend.paymentGateway.settlePayment(paymentRef, 'succeeded');
    await reconcileAt();
    await reconcileAt();
  });

  test('leaves the booking expired and the seat with its new rider', async () => {
    expect(await readBooking(backend, scenario.booking)).toMatchObject({ status: 'expired' });
    expect(await readBookedSeats(backend, scenario.slot)).toBe(1);
  });

  test('is refunded once', () => {
    expect(backend.paymentGateway.listRefunds()).toMatchObject([{ amountEgp: 600 }]);
  });

  test('is explained in one notice', async () => {
    expect(await backend.listDocuments('notices', { kind: 'payment_returned' })).toMatchObject([
      { userId: scenario.rider.id, translationParams: { refundEgp: 600 } },
    ]);
  });
});

describe('a second payment for a confirmed booking', () => {
  async function createDoublePayment() {
    const scenario = await createHeldBooking(backend);
    const walletRef = await startPayment(scenario, WALLET_INPUT);
    const cardRef = await startPayment(scenario);
    for (const paymentRef of [cardRef, walletRef]) {
      backend.paymentGateway.settlePayment(paymentRef, 'succeeded');
      await reconcileAt();
    }
    return { ...scenario, cardRef, walletRef };
  }

  test('is refunded while the booking stays confirmed', async () => {
    const { booking, cardRef, walletRef } = await createDoublePayment();

    expect(backend.paymentGateway.listRefunds()).toMatchObject([{ paymentRef: walletRef, amountEgp: 600 }]);
    expect(await readBooking(backend, booking)).toMatchObject({ status: 'confirmed', paymentRef: cardRef });
  });

  test('does not reduce the refund of a later cancellation', async () => {
    const { booking, rider, cardRef } = await createDoublePayment();

    await cancelBooking(rider, booking, 600);

    expect(backend.paymentGateway.listRefunds(cardRef)).toMatchObject([{ amountEgp: 600 }]);
  });
});

describe('a wallet payment whose createPayment call failed', () => {
  async function createUnsubmittedPayment({ isReplyLost }) {
    const scenario = await createHeldBooking(backend);
    backend.faultInjector.setFault({ operation: 'createPayment', failureCount: 1, isReplyLost });
    await expectRefusal(startPayment(scenario, WALLET_INPUT), 'gateway_unavailable');
    return scenario;
  }

  test('confirms the booking if only the reply was lost and the rider approved', async () => {
    const { booking } = await createUnsubmittedPayment({ isReplyLost: true });
    backend.paymentGateway.settlePayment(backend.paymentGateway.listPayments()[0].paymentRef, 'succeeded');

    await reconcileAt('2027-03-10T08:01:00Z');

    expect(await readBooking(backend, booking)).toMatchObject({ status: 'confirmed' });
  });

  test.each([
    ['2027-03-10T08:00:59Z', 'pending'],
    ['2027-03-10T08:01:00Z', 'failed'],
  ])('and never reached the gateway is, at %s, %s', async (instant, status) => {
    await createUnsubmittedPayment({ isReplyLost: false });

    await reconcileAt(instant);

    expect(await backend.listDocuments('payments')).toMatchObject([{ status }]);
  });
});

describe('a payment abandoned at 2027-03-10T08:00Z', () => {
  let paymentRef;
  beforeEach(async () => {
    paymentRef = await startPayment(await createHeldBooking(backend));
  });

  test.each([
    ['2027-03-11T07:59:59Z', 2],
    ['2027-03-11T08:00:00Z', 1],
  ])('costs two runs at %s %i gateway calls', async (instant, callCount) => {
    const getPayment = jest.spyOn(backend.paymentGateway, 'getPayment');

    await reconcileAt(instant);
    await reconcileAt(instant);

    expect(getPayment).toHaveBeenCalledTimes(callCount);
  });

  test('stays pending and is checked daily while the gateway fails, even after 30 days', async () => {
    backend.faultInjector.setFault({ operation: 'getPayment', failureCount: 1 });

    await reconcileAt('2027-04-10T08:00:00Z');

    expect(await backend.listDocuments('payments')).toMatchObject([
      { status: 'pending', nextCheckAt: new Date('2027-04-11T08:00:00Z') },
    ]);
  });

  test('is refunded at its next daily check if it succeeds after all', async () => {
    await reconcileAt('2027-03-15T08:00:00Z');
    backend.paymentGateway.settlePayment(paymentRef, 'succeeded');

    await reconcileAt('2027-03-16T08:00:00Z');

    expect(backend.paymentGateway.listRefunds()).toMatchObject([{ amountEgp: 600 }]);
  });

  test.each([
    ['2027-04-09T07:59:59Z', { status: 'pending' }],
    ['2027-04-09T08:00:00Z', { status: 'failed', nextCheckAt: null }],
  ])('at %s is %j', async (instant, expectedPayment) => {
    await reconcileAt(instant);

    expect(await backend.listDocuments('payments')).toMatchObject([expectedPayment]);
  });
});

describe('the refund of a cancellation', () => {
  async function cancelWithFault(fault) {
    const { booking, rider } = await createConfirmedBooking(backend);
    backend.faultInjector.setFault({ failureCount: 1, ...fault });
    await cancelBooking(rider, booking, 600);
    return booking;
  }

  function setGatewayRefundStatus(status) {
    backend.paymentGateway.setRefundStatus(backend.paymentGateway.listRefunds()[0].refundRef, status);
  }

  test('stays pending during a gateway fault, which does not block the cancellation', async () => {
    const booking = await cancelWithFault({ operation: 'refundPayment', failureCount: 2 });

    expect(await reconcileAt()).toEqual({ failureCount: 1 });
    expect(await readBooking(backend, booking)).toMatchObject({ status: 'cancelled_rider', refundStatus: 'pending' });
  });

  test.each([
    { operation: 'refundPayment', isReplyLost: false },
    { operation: 'refundPayment', isReplyLost: true },
    { operation: 'getRefund', isReplyLost: false },
  ])('is issued once after a $operation fault with isReplyLost $isReplyLost', async (fault) => {
    const booking = await cancelWithFault(fault);

    await reconcileAt();

    expect(await readBooking(backend, booking)).toMatchObject({ refundEgp: 600, refundStatus: 'issued' });
    expect(backend.paymentGateway.listRefunds()).toMatchObject([{ amountEgp: 600 }]);
  });

  test('is not sent again while the gateway reports it pending', async () => {
    const booking = await cancelWithFault({ operation: 'getRefund' });
    setGatewayRefundStatus('pending');

    await reconcileAt();
    await reconcileAt();

    expect(await readBooking(backend, booking)).toMatchObject({ refundStatus: 'pending' });
    expect(backend.paymentGateway.listRefunds()).toHaveLength(1);
  });

  test('is sent with a new idempotency key after a definite failure', async () => {
    await cancelWithFault({ operation: 'getRefund' });
    setGatewayRefundStatus('failed');

    await reconcileAt();
    await reconcileAt();

    expect(backend.paymentGateway.listRefunds()).toMatchObject([{ status: 'failed' }, { status: 'succeeded' }]);
  });

  test('is announced once when it is issued', async () => {
    const booking = await cancelWithFault({ operation: 'refundPayment' });

    await reconcileAt();
    await reconcileAt();

    expect(await backend.listDocuments('notices', { kind: 'refund_issued' })).toMatchObject([
      { userId: booking.riderId },
    ]);
  });
});
