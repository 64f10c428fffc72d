import {
  cancelBooking,
  createConfirmedBooking,
  readBookedSeats,
  readBooking,
  requestMove,
} from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createOffer, createProvider, createRider, createSlot } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

const NEW_START = new Date('2027-03-20T08:00:00Z');

/** Adds `newSlot` and `input`, the input of the callables that answer the request, to a confirmed booking. */
async function createPendingMove() {
  const scenario = await createConfirmedBooking(backend);
  const newSlot = await createSlot(backend, scenario.offer, { start: NEW_START, capacity: 1 });
  return { ...scenario, newSlot, input: await requestMove(scenario, newSlot) };
}

async function readRequestStatus({ rescheduleRequestId }) {
  return (await backend.readDocument(`rescheduleRequests/${rescheduleRequestId}`)).status;
}

describe('acceptReschedule', () => {
  test('links the booking to the new slot with the same deposit', async () => {
    const { booking, provider, newSlot, input } = await createPendingMove();

    await provider.callFunction('acceptReschedule', input);

    expect(await readBooking(backend, booking)).toMatchObject({
      slotId: newSlot.id,
      date: '2027-03-20',
      start: NEW_START,
      depositEgp: 600,
    });
  });

  test('keeps the booked title, price and meeting point of an offer that was edited since', async () => {
    const { booking, provider, offer, input } = await createPendingMove();
    await backend.db.doc(`offers/${offer.id}`).update({ title: 'Taster', priceEgp: 4000, 'meetingPoint.note': 'Pier' });

    await provider.callFunction('acceptReschedule', input);

    expect(await readBooking(backend, booking)).toMatchObject({
      offerTitle: 'First flights',
      totalEgp: 3000,
      meetingPoint: { note: 'North beach, by the blue container' },
    });
  });

  test('moves the seat', async () => {
    const { provider, slot, newSlot, input } = await createPendingMove();

    await provider.callFunction('acceptReschedule', input);

    expect(await readBookedSeats(backend, slot)).toBe(0);
    expect(await readBookedSeats(backend, newSlot)).toBe(1);
  });

  test('moves the reminder and the chat window', async () => {
    const { booking, provider, input } = await createPendingMove();

    await provider.callFunction('acceptReschedule', input);

    expect(await readBooking(backend, booking)).toMatchObject({
      reminderAt: new Date('2027-03-19T08:00:00Z'),
      chatClosesAt: new Date('2027-03-27T10:00:00Z'),
    });
  });

  test('updates the copies in the credential and both chat threads', async () => {
    const { provider, input } = await createPendingMove();

    await provider.callFunction('acceptReschedule', input);

    expect(await backend.listDocuments('checkInCredentials')).toMatchObject([
      { end: new Date('2027-03-20T10:00:00Z') },
    ]);
    expect(await backend.listDocuments('chatThreads')).toMatchObject([{ start: NEW_START }, { start: NEW_START }]);
  });

  test('measures the refund from the new start', async () => {
    const { booking, rider, provider, input } = await createPendingMove();
    await provider.callFunction('acceptReschedule', input);
    backend.clock.setNow('2027-03-16T09:00:00Z');

    expect(await cancelBooking(rider, booking, 600)).toEqual({ refundEgp: 600 });
  });

  test('refuses the second of two requests for one seat, and that booking keeps its slot', async () => {
    const { provider, offer, slot, newSlot, input } = await createPendingMove();
    const secondScenario = await createConfirmedBooking(backend, { provider, offer, slot });
    const secondInput = await requestMove(secondScenario, newSlot);
    await provider.callFunction('acceptReschedule', input);

    await expectRefusal(provider.callFunction('acceptReschedule', secondInput), 'slot_full');
    expect(await readBooking(backend, secondScenario.booking)).toMatchObject({ slotId: slot.id });
  });

  test('succeeds one second before the expiry', async () => {
    const { provider, input } = await createPendingMove();
    backend.clock.setNow('2027-03-12T07:59:59Z');

    await provider.callFunction('acceptReschedule', input);

    expect(await readRequestStatus(input)).toBe('accepted');
  });

  test('refuses at the expiry, before the job has run', async () => {
    const { provider, input } = await createPendingMove();
    backend.clock.setNow('2027-03-12T08:00:00Z');

    await expectRefusal(provider.callFunction('acceptReschedule', input), 'reschedule_expired');
  });

  test('refuses once the booking is cancelled', async () => {
    const { booking, rider, provider, input } = await createPendingMove();
    await cancelBooking(rider, booking, 600);

    await expectRefusal(provider.callFunction('acceptReschedule', input), 'reschedule_closed');
  });
});

describe('a move to another offer', () => {
  const meetingPoint = { lat: 26.794, lng: 33.938, note: 'By the jetty' };
  const offerOverrides = { title: 'Foil', priceEgp: 4000, policy: 'strict', spotCode: 'safaga', meetingPoint };

  async function createPendingOfferChange() {
    const scenario = await createConfirmedBooking(backend, { riders: 2 });
    const newOffer = await createOffer(backend, scenario.provider, offerOverrides);
    const newSlot = await createSlot(backend, newOffer, { start: NEW_START });
    return { ...scenario, newOffer, input: await requestMove(scenario, newSlot, 8000) };
  }

  test("takes that offer's details and keeps the policy", async () => {
    const { booking, provider, newOffer, input } = await createPendingOfferChange();

    await provider.callFunction('acceptReschedule', input);

    expect(await readBooking(backend, booking)).toMatchObject({
      offerId: newOffer.id,
      offerTitle: 'Foil',
      spotCode: 'safaga',
      meetingPoint,
      policy: 'moderate',
    });
  });

  test('adds the requested difference to the cash due, even if the price has changed since', async () => {
    const { booking, provider, newOffer, input } = await createPendingOfferChange();
    await backend.db.doc(`offers/${newOffer.id}`).update({ priceEgp: 9000 });

    await provider.callFunction('acceptReschedule', input);

    expect(await readBooking(backend, booking)).toMatchObject({ totalEgp: 8000, depositEgp: 1200, cashDueEgp: 6800 });
  });
});

describe.each([
  ['acceptReschedule', 'provider', 'accepted', createProvider],
  ['declineReschedule', 'provider', 'declined', createProvider],
  ['withdrawReschedule', 'rider', 'withdrawn', createRider],
])('%s by the %s', (functionName, accountName, status, createAccount) => {
  test(`marks the request ${status} and unlinks it from the booking`, async () => {
    const scenario = await createPendingMove();

    await scenario[accountName].callFunction(functionName, scenario.input);

    expect(await readRequestStatus(scenario.input)).toBe(status);
    expect(await readBooking(backend, scenario.booking)).toMatchObject({ pendingRescheduleRequestId: null });
  });

  test('is refused the second time', async () => {
    const scenario = await createPendingMove();
    await scenario[accountName].callFunction(functionName, scenario.input);

    await expectRefusal(scenario[accountName].callFunction(functionName, scenario.input), 'reschedule_closed');
  });

  test('is refused for another account', async () => {
    const { input } = await createPendingMove();
    const otherAccount = await createAccount(backend);

    await expectRefusal(otherAccount.callFunction(functionName, input), 'not_found');
  });
});

test.each([
  ['acceptReschedule', 'reschedule_accepted', '2027-03-20T08:00:00.000Z'],
  ['declineReschedule', 'reschedule_declined', '2027-03-16T08:00:00.000Z'],
])('%s sends the rider %s with the start that now applies', async (functionName, kind, start) => {
  const { rider, provider, input } = await createPendingMove();

  await provider.callFunction(functionName, input);

  expect(await backend.listDocuments('notices', { kind })).toMatchObject([
    { userId: rider.id, translationParams: { start } },
  ]);
});

describe('expireRescheduleRequests', () => {
  test.each([
    ['2027-03-12T07:59:59Z', 'pending'],
    ['2027-03-12T08:00:00Z', 'expired'],
  ])('at %s leaves a request of 2027-03-10T08:00Z %s', async (instant, status) => {
    const { input } = await createPendingMove();
    backend.clock.setNow(instant);

    await backend.runJob('expireRescheduleRequests');

    expect(await readRequestStatus(input)).toBe(status);
  });

  test('notifies the rider once when it runs twice', async () => {
    const { rider } = await createPendingMove();
    backend.clock.setNow('2027-03-12T08:00:00Z');

    await backend.runJob('expireRescheduleRequests');
    await backend.runJob('expireRescheduleRequests');

    expect(await backend.listDocuments('notices', { kind: 'reschedule_expired' })).toMatchObject([
      { userId: rider.id },
    ]);
  });
});
