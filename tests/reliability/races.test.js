import { addHours } from 'date-fns/addHours';
import { FieldValue } from 'firebase-admin/firestore';

import {
  cancelBooking,
  createCompletedBooking,
  createConfirmedBooking,
  createHeldBooking,
  readBookedSeats,
  readBooking,
  requestHold,
  requestMove,
  scanQrCode,
  startPayment,
} from '../support/bookingFactories.js';
import { NOW, SESSION_START } from '../support/builders.js';
import { createOffer, createOpenSlot, createRider, createSlot } from '../support/factories.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { holdConcurrently } from './holdConcurrently.js';
import { countOutcomes, runConcurrently } from './runConcurrently.js';

const backend = setUpBackend();

describe('hold against hold', () => {
  test('control: a seat check outside a transaction oversells in this harness', async () => {
    const { slot } = await createOpenSlot(backend, { slot: { capacity: 1 } });
    async function takeSeatUnguarded() {
      if ((await readBookedSeats(backend, slot)) >= slot.capacity) return;
      await backend.db.doc(`slots/${slot.id}`).update({ booked: FieldValue.increment(1) });
    }

    await runConcurrently(Array(10).fill(takeSeatUnguarded));

    expect(await readBookedSeats(backend, slot)).toBeGreaterThan(1);
  });

  test('10 riders on one seat get one hold and nine slot_full', async () => {
    const target = await createOpenSlot(backend, { slot: { capacity: 1 } });

    expect(await holdConcurrently(backend, Array(10).fill(target))).toEqual({ ok: 1, slot_full: 9 });
    expect(await readBookedSeats(backend, target.slot)).toBe(1);
  });

  test("two riders on an instructor's overlapping slots get one hold", async () => {
    const firstTarget = await createOpenSlot(backend);
    const offer = await createOffer(backend, firstTarget.provider);
    const slot = await createSlot(backend, offer, { start: addHours(SESSION_START, 1) });

    expect(await holdConcurrently(backend, [firstTarget, { offer, slot }])).toEqual({ ok: 1, instructor_busy: 1 });
  });

  test('two deliveries of one request take one seat', async () => {
    const target = { ...(await createOpenSlot(backend)), riderOverrides: { id: 'rider-1' } };

    expect(await holdConcurrently(backend, [target, target])).toEqual({ ok: 2 });
    expect(await readBookedSeats(backend, target.slot)).toBe(1);
  });
});

describe('payment against expiry', () => {
  test.each([
    { paidAt: '2027-03-10T08:09:59Z', status: 'confirmed', bookedSeats: 1, refundCount: 0 },
    { paidAt: '2027-03-10T08:10:01Z', status: 'expired', bookedSeats: 0, refundCount: 1 },
  ])('a payment made at $paidAt leaves the booking $status', async ({ paidAt, status, bookedSeats, refundCount }) => {
    const { booking, rider, slot } = await createHeldBooking(backend);
    const paymentRef = await startPayment({ booking, rider });
    backend.clock.setNow(paidAt);
    backend.paymentGateway.settlePayment(paymentRef, 'succeeded');
    backend.clock.setNow('2027-03-10T08:10:01Z');

    await runConcurrently([
      () => rider.callFunction('confirmPayment', { bookingId: booking.id }),
      () => backend.runJob('expireHolds'),
    ]);

    expect(await readBooking(backend, booking)).toMatchObject({ status });
    expect(await readBookedSeats(backend, slot)).toBe(bookedSeats);
    expect(await backend.listDocuments('refunds')).toHaveLength(refundCount);
  });
});

test('cancel against cancel refunds once and frees the seat once', async () => {
  const { booking, rider, slot } = await createConfirmedBooking(backend);
  backend.clock.setNow('2027-03-14T08:00:00Z');
  const sendCancellation = () => cancelBooking(rider, booking, 300);

  const outcomes = await runConcurrently([sendCancellation, sendCancellation]);

  expect(countOutcomes(outcomes)).toEqual({ ok: 1, booking_cancelled: 1 });
  expect(backend.paymentGateway.listRefunds()).toMatchObject([{ amountEgp: 300 }]);
  expect(await readBookedSeats(backend, slot)).toBe(0);
});

test('cancel against move acceptance leaves both slots empty', async () => {
  const { booking, rider, provider, offer } = await createConfirmedBooking(backend);
  const newSlot = await createSlot(backend, offer, { start: addHours(SESSION_START, 24) });
  const input = await requestMove({ booking, rider }, newSlot);

  await runConcurrently([
    () => cancelBooking(rider, booking, 600),
    () => provider.callFunction('acceptReschedule', input),
  ]);

  expect(await backend.listDocuments('slots')).toMatchObject([{ booked: 0 }, { booked: 0 }]);
  expect(backend.paymentGateway.listRefunds()).toMatchObject([{ amountEgp: 600 }]);
});

test('cancel against scan lets exactly one take effect', async () => {
  const { booking, rider, provider, slot } = await createConfirmedBooking(backend);
  backend.clock.setNow('2027-03-16T07:00:00Z');

  const outcomes = await runConcurrently([
    () => cancelBooking(rider, booking, 0),
    () => scanQrCode(backend, { booking, provider }),
  ]);

  expect([
    { outcomes: ['ok', 'booking_cancelled'], bookedSeats: 0 },
    { outcomes: ['already_checked_in', 'ok'], bookedSeats: 1 },
  ]).toContainEqual({ outcomes, bookedSeats: await readBookedSeats(backend, slot) });
});

test('weather against hold leaves no hold on the closed slot', async () => {
  const { provider, offer, slot } = await createOpenSlot(backend);
  const rider = await createRider(backend);

  await runConcurrently([
    () => requestHold({ rider, offer, slot }),
    () => provider.callFunction('declareBadWeather', { slotIds: [slot.id] }),
  ]);

  expect(await backend.readDocument(`slots/${slot.id}`)).toMatchObject({ closedAt: NOW, booked: 0 });
  expect(await backend.listDocuments('bookings', { status: 'held' })).toEqual([]);
});

test('review against review counts one rating', async () => {
  const { booking, rider, provider } = await createCompletedBooking(backend);
  const sendReview = () => rider.callFunction('createReview', { bookingId: booking.id, stars: 4, text: 'Good wind.' });

  const outcomes = await runConcurrently([sendReview, sendReview]);

  expect(countOutcomes(outcomes)).toEqual({ ok: 1, already_reviewed: 1 });
  expect(await backend.readDocument(`providers/${provider.id}`)).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
});
