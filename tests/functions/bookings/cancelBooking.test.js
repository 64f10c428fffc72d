import {
  cancelBooking,
  createCheckedInBooking,
  createConfirmedBooking,
  createHeldBooking,
  readBookedSeats,
  readBooking,
  requestHold,
} from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createOffer, createProvider, createRider, createSlot } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

const listRefundedAmounts = () => backend.paymentGateway.listRefunds().map(({ amountEgp }) => amountEgp);

describe('a rider who cancels a session of 2027-03-16T08:00Z', () => {
  test.each([
    ['flexible', '2027-03-15T08:00:00Z', 600],
    ['moderate', '2027-03-13T08:00:00Z', 600],
    ['moderate', '2027-03-13T08:00:01Z', 300],
    ['moderate', '2027-03-15T08:00:00Z', 300],
    ['strict', '2027-03-09T08:00:00Z', 300],
  ])('under the %s policy at %s is refunded %i EGP', async (policy, instant, refundEgp) => {
    backend.clock.setNow('2027-03-01T08:00:00Z');
    const { booking, rider } = await createConfirmedBooking(backend, { offer: { policy } });
    backend.clock.setNow(instant);

    expect(await cancelBooking(rider, booking, refundEgp)).toEqual({ refundEgp });
    expect(listRefundedAmounts()).toEqual([refundEgp]);
  });

  test.each([
    ['flexible', '2027-03-15T08:00:01Z'],
    ['moderate', '2027-03-15T08:00:01Z'],
    ['strict', '2027-03-09T08:00:01Z'],
    ['strict', '2027-03-16T08:00:00Z'],
  ])('under the %s policy at %s is refunded nothing', async (policy, instant) => {
    backend.clock.setNow('2027-03-01T08:00:00Z');
    const { booking, rider } = await createConfirmedBooking(backend, { offer: { policy } });
    backend.clock.setNow(instant);

    await cancelBooking(rider, booking, 0);

    expect(await readBooking(backend, booking)).toMatchObject({ status: 'cancelled_rider', refundStatus: null });
    expect(listRefundedAmounts()).toEqual([]);
  });

  test('is refused one second after the start', async () => {
    const { booking, rider } = await createConfirmedBooking(backend);
    backend.clock.setNow('2027-03-16T08:00:01Z');

    await expectRefusal(cancelBooking(rider, booking, 0), 'session_started');
  });

  test('sees the reason and the issued refund on the booking', async () => {
    const { booking, rider } = await createConfirmedBooking(backend);

    await cancelBooking(rider, booking, 600);

    expect(await readBooking(backend, booking)).toMatchObject({
      cancelReason: 'rider',
      refundEgp: 600,
      refundStatus: 'issued',
    });
  });

  test('frees the seats', async () => {
    const { booking, rider, slot } = await createConfirmedBooking(backend, { riders: 2 });

    await cancelBooking(rider, booking, 1200);

    expect(await readBookedSeats(backend, slot)).toBe(0);
  });

  test("reopens the instructor's overlapping slot", async () => {
    const { booking, rider, provider } = await createConfirmedBooking(backend);
    const offer = await createOffer(backend, provider);
    const slot = await createSlot(backend, offer);

    await cancelBooking(rider, booking, 600);

    await expect(requestHold({ rider, offer, slot })).resolves.toHaveProperty('bookingId');
  });

  test('causes a notice to the provider', async () => {
    const { booking, rider, provider } = await createConfirmedBooking(backend);

    await cancelBooking(rider, booking, 600);

    expect(await backend.listDocuments('notices', { kind: 'cancelled_by_rider' })).toMatchObject([
      { userId: provider.id },
    ]);
  });

  test('gets half of a 601 EGP deposit rounded up', async () => {
    const { booking, rider } = await createConfirmedBooking(backend, { offer: { priceEgp: 3005 } });
    backend.clock.setNow('2027-03-14T08:00:00Z');

    await cancelBooking(rider, booking, 301);

    expect(listRefundedAmounts()).toEqual([301]);
  });

  test('is refunded by the booked policy after the offer changes', async () => {
    const { booking, rider, offer } = await createConfirmedBooking(backend);
    await backend.db.doc(`offers/${offer.id}`).update({ policy: 'strict' });

    expect(await cancelBooking(rider, booking, 600)).toEqual({ refundEgp: 600 });
  });

  test('is refunded in full at any time once the provider is rejected', async () => {
    const { booking, rider } = await createConfirmedBooking(backend);
    await backend.db.doc(`bookings/${booking.id}`).update({ isProviderRejected: true });
    backend.clock.setNow('2027-03-16T07:00:00Z');

    expect(await cancelBooking(rider, booking, 600)).toEqual({ refundEgp: 600 });
  });

  test('keeps the booking when the refund differs from the one shown', async () => {
    const { booking, rider } = await createConfirmedBooking(backend);
    backend.clock.setNow('2027-03-14T08:00:00Z');

    await expectRefusal(cancelBooking(rider, booking, 600), 'refund_changed', { refundEgp: 300 });
    expect(await readBooking(backend, booking)).toMatchObject({ status: 'confirmed' });
  });

  test('is not refunded again by a second call', async () => {
    const { booking, rider } = await createConfirmedBooking(backend);
    await cancelBooking(rider, booking, 600);

    await expectRefusal(cancelBooking(rider, booking, 600), 'booking_cancelled');
    expect(listRefundedAmounts()).toEqual([600]);
  });
});

describe('a provider', () => {
  test('refunds 100% of an unscanned strict booking 24 hours after its start', async () => {
    const { booking, provider } = await createConfirmedBooking(backend, { offer: { policy: 'strict' } });
    backend.clock.setNow('2027-03-17T08:00:00Z');

    await cancelBooking(provider, booking, 600);

    expect(await readBooking(backend, booking)).toMatchObject({ status: 'cancelled_pro', cancelReason: 'provider' });
    expect(listRefundedAmounts()).toEqual([600]);
  });

  test('cannot cancel an unscanned booking one second later', async () => {
    const { booking, provider } = await createConfirmedBooking(backend);
    backend.clock.setNow('2027-03-17T08:00:01Z');

    await expectRefusal(cancelBooking(provider, booking, 600), 'cancellation_closed');
  });

  test('cancels a checked-in booking one second before its end', async () => {
    const { booking, provider } = await createCheckedInBooking(backend);
    backend.clock.setNow('2027-03-16T09:59:59Z');

    expect(await cancelBooking(provider, booking, 600)).toEqual({ refundEgp: 600 });
  });

  test('cannot cancel a checked-in booking at its end', async () => {
    const { booking, provider } = await createCheckedInBooking(backend);
    backend.clock.setNow('2027-03-16T10:00:00Z');

    await expectRefusal(cancelBooking(provider, booking, 600), 'cancellation_closed');
  });

  test('cannot cancel once the cash is recorded', async () => {
    const { booking, provider } = await createCheckedInBooking(backend);
    await provider.callFunction('recordCashReceived', { bookingId: booking.id });

    await expectRefusal(cancelBooking(provider, booking, 600), 'cash_already_recorded');
  });

  test('causes a notice to the rider that names the refund', async () => {
    const { booking, rider, provider } = await createConfirmedBooking(backend);

    await cancelBooking(provider, booking, 600);

    expect(await backend.listDocuments('notices', { kind: 'cancelled_by_provider' })).toMatchObject([
      { userId: rider.id, translationParams: { refundEgp: 600 } },
    ]);
  });
});

test.each([
  ['rider', createRider],
  ['provider', createProvider],
])('another %s cannot cancel the booking', async (_, createAccount) => {
  const { booking } = await createConfirmedBooking(backend);

  await expectRefusal(cancelBooking(await createAccount(backend), booking, 600), 'not_found');
});

test('an unpaid hold cannot be cancelled for a refund', async () => {
  const { booking, rider } = await createHeldBooking(backend);

  await expectRefusal(cancelBooking(rider, booking, 600), 'invalid_booking_status');
});
