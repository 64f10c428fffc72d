import {
  createConfirmedBooking,
  createHeldBooking,
  readBooking,
  startPayment,
} from '../../support/bookingFactories.js';
import { NOW } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

const confirmPayment = ({ rider, booking }) => rider.callFunction('confirmPayment', { bookingId: booking.id });

async function createPaidHold() {
  const scenario = await createHeldBooking(backend);
  backend.paymentGateway.settlePayment(await startPayment(scenario), 'succeeded');
  return scenario;
}

describe('the result', () => {
  test.each([
    ['pending', 'held'],
    ['failed', 'held'],
    ['succeeded', 'confirmed'],
  ])('of a %s payment is a %s booking', async (paymentStatus, bookingStatus) => {
    const scenario = await createHeldBooking(backend);
    backend.paymentGateway.settlePayment(await startPayment(scenario), paymentStatus);

    expect(await confirmPayment(scenario)).toEqual({ bookingStatus, paymentStatus });
  });

  test('has no paymentStatus before the first attempt', async () => {
    expect(await confirmPayment(await createHeldBooking(backend))).toEqual({
      bookingStatus: 'held',
      paymentStatus: null,
    });
  });

  test('describes the latest attempt after a decline', async () => {
    const scenario = await createHeldBooking(backend);
    backend.paymentGateway.settlePayment(await startPayment(scenario), 'failed');
    await startPayment(scenario);

    expect(await confirmPayment(scenario)).toMatchObject({ paymentStatus: 'pending' });
  });

  test('is refused to another rider', async () => {
    const { booking } = await createPaidHold();

    await expectRefusal(confirmPayment({ booking, rider: await createRider(backend) }), 'not_found');
  });
});

describe('a confirmation', () => {
  test('stores the payment and the deadlines on the booking', async () => {
    const { booking } = await createConfirmedBooking(backend);

    expect(booking).toMatchObject({
      paymentRef: backend.paymentGateway.listPayments()[0].paymentRef,
      paymentMethod: 'card',
      confirmedAt: NOW,
      reminderAt: new Date('2027-03-15T08:00:00Z'),
      chatClosesAt: new Date('2027-03-23T10:00:00Z'),
    });
  });

  test('creates a 128-bit token and a code without confusable characters', async () => {
    const { booking } = await createConfirmedBooking(backend);

    expect(await backend.readDocument(`checkInCredentials/${booking.id}`)).toMatchObject({
      qrToken: expect.stringMatching(/^[\da-f]{32}$/),
      checkInCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
    });
  });

  test('creates a chat thread for each side', async () => {
    const { rider, provider } = await createConfirmedBooking(backend);

    expect(await backend.listDocuments('chatThreads', { userId: rider.id })).toMatchObject([
      { counterpartName: 'Salma H.' },
    ]);
    expect(await backend.listDocuments('chatThreads', { userId: provider.id })).toMatchObject([
      { counterpartName: 'Lena Vogel' },
    ]);
  });

  test('notifies each side once when polled again', async () => {
    const scenario = await createConfirmedBooking(backend);

    await confirmPayment(scenario);

    expect(await backend.listDocuments('notices', { userId: scenario.rider.id })).toMatchObject([
      { kind: 'booking_confirmed' },
    ]);
    expect(await backend.listDocuments('notices', { userId: scenario.provider.id })).toMatchObject([
      { kind: 'booking_received' },
    ]);
  });
});

test.each([
  ['2027-03-10T08:10:00Z', { status: 'confirmed', refundEgp: 0 }],
  ['2027-03-10T08:10:01Z', { status: 'expired', refundEgp: 600 }],
])('a payment made at %s for a hold of 08:00 gives %j', async (instant, expectedBooking) => {
  const scenario = await createHeldBooking(backend);
  const paymentRef = await startPayment(scenario);
  backend.clock.setNow(instant);
  backend.paymentGateway.settlePayment(paymentRef, 'succeeded');

  await confirmPayment(scenario);

  expect(await readBooking(backend, scenario.booking)).toMatchObject(expectedBooking);
});

describe('a payment is refunded and its hold ends', () => {
  const REFUNDED_HOLD = { status: 'expired', refundEgp: 600, refundStatus: 'issued' };

  test.each([
    ['rejected', { verificationStatus: 'rejected' }],
    ['away', { awayFrom: '2027-03-16', awayUntil: '2027-03-16' }],
  ])('when the provider is now %s', async (_, providerChanges) => {
    const scenario = await createPaidHold();
    await backend.db.doc(`providers/${scenario.provider.id}`).update(providerChanges);

    await confirmPayment(scenario);

    expect(await readBooking(backend, scenario.booking)).toMatchObject(REFUNDED_HOLD);
  });

  test('when the rider has requested deletion', async () => {
    const { booking, rider } = await createPaidHold();
    await backend.db.doc(`users/${rider.id}`).update({ deletionRequestedAt: NOW });

    await backend.runJob('reconcilePayments');

    expect(await readBooking(backend, booking)).toMatchObject(REFUNDED_HOLD);
  });

  test('when the gateway captured a different amount', async () => {
    const scenario = await createPaidHold();
    jest
      .spyOn(backend.paymentGateway, 'getPayment')
      .mockResolvedValue({ status: 'succeeded', amountEgp: 60, paidAt: NOW });

    await confirmPayment(scenario);

    expect(await readBooking(backend, scenario.booking)).toMatchObject({ ...REFUNDED_HOLD, refundEgp: 60 });
  });
});
