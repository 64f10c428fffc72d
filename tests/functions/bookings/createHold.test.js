import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';

import { createHeldBooking, readBookedSeats, requestHold, startPayment } from '../../support/bookingFactories.js';
import { NOW, SESSION_START } from '../../support/builders.js';
import { createTriggerEvent } from '../../support/createTriggerEvent.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createOffer, createOpenSlot, createRider, createSlot } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

async function createScenario(overrides) {
  return { ...(await createOpenSlot(backend, overrides)), rider: await createRider(backend) };
}

describe('a new hold', () => {
  test('splits 3,000 EGP for 2 riders into 6,000 total, 1,200 deposit and 4,800 cash', async () => {
    const { booking } = await createHeldBooking(backend, { riders: 2 });

    expect(booking).toMatchObject({ totalEgp: 6000, depositEgp: 1200, cashDueEgp: 4800 });
  });

  test('occupies one seat per rider for 10 minutes', async () => {
    const { booking, slot } = await createHeldBooking(backend, { riders: 2 });

    expect(booking).toMatchObject({ status: 'held', holdExpiresAt: new Date('2027-03-10T08:10:00Z') });
    expect(await readBookedSeats(backend, slot)).toBe(2);
  });

  test('reduces the free seats in the listing once its trigger has run', async () => {
    const { booking, provider, offer } = await createHeldBooking(backend, { riders: 3 });

    await backend.functions.syncBookingListings.run(await createTriggerEvent(backend, `bookings/${booking.id}`));

    const listing = await backend.readDocument(`listings/${provider.id}_dahab`);
    expect(listing.offers[offer.id].openDates['2027-03-16'].freeSeats).toBe(1);
  });

  test('keeps its price when the offer changes before payment', async () => {
    const scenario = await createHeldBooking(backend);
    await backend.db.doc(`offers/${scenario.offer.id}`).update({ priceEgp: 9000 });

    await startPayment(scenario);

    expect(backend.paymentGateway.listPayments()).toMatchObject([{ amountEgp: 600 }]);
  });
});

describe('requestId', () => {
  test('returns the first booking when repeated, even if that filled the slot', async () => {
    const scenario = await createScenario({ slot: { capacity: 1 } });
    const firstResult = await requestHold(scenario, { requestId: 'request-1' });

    expect(await requestHold(scenario, { requestId: 'request-1' })).toEqual(firstResult);
    expect(await readBookedSeats(backend, scenario.slot)).toBe(1);
  });

  test('is scoped to the rider', async () => {
    const scenario = await createScenario();
    await requestHold(scenario, { requestId: 'request-1' });

    await requestHold({ ...scenario, rider: await createRider(backend) }, { requestId: 'request-1' });

    expect(await backend.listDocuments('bookings')).toHaveLength(2);
  });
});

describe('availability', () => {
  test.each([
    ['provider_not_verified', { provider: { verificationStatus: 'pending' } }],
    ['provider_away', { provider: { awayFrom: '2027-03-16', awayUntil: '2027-03-16' } }],
    ['offer_inactive', { offer: { active: false } }],
    ['slot_closed', { slot: { closedAt: NOW } }],
    ['slot_started', { slot: { start: NOW } }],
    ['slot_full', { slot: { booked: 4 } }],
  ])('refuses with %s and writes no booking', async (reason, overrides) => {
    await expectRefusal(requestHold(await createScenario(overrides)), reason);

    expect(await backend.listDocuments('bookings')).toEqual([]);
  });

  test('accepts a slot one second before its start', async () => {
    const { booking } = await createHeldBooking(backend, { slot: { start: addSeconds(NOW, 1) } });

    expect(booking.status).toBe('held');
  });

  test('names the free seats when the group does not fit', async () => {
    const scenario = await createScenario({ slot: { booked: 2 } });

    await expectRefusal(requestHold(scenario, { riders: 3 }), 'slot_full', { count: 2 });
  });

  test("names the offer's maxRiders when the group exceeds it", async () => {
    await expectRefusal(requestHold(await createScenario(), { riders: 5 }), 'too_many_riders', { limit: 4 });
  });

  test('refuses an unknown slot', async () => {
    await expectRefusal(requestHold(await createScenario(), { slotId: 'unknown' }), 'not_found');
  });
});

describe('another offer of a provider whose 10:00-12:00 slot is booked', () => {
  async function createSecondOffer({ hoursLater, providerOverrides }) {
    const { rider, provider } = await createHeldBooking(backend, { provider: providerOverrides });
    const offer = await createOffer(backend, provider);
    return { rider, offer, slot: await createSlot(backend, offer, { start: addHours(SESSION_START, hoursLater) }) };
  }

  test.each([-1, 0, 1])('is refused for an instructor when it starts %i hours later', async (hoursLater) => {
    await expectRefusal(requestHold(await createSecondOffer({ hoursLater })), 'instructor_busy');
  });

  test.each([-2, 2])('is accepted when it only touches, %i hours later', async (hoursLater) => {
    await expect(requestHold(await createSecondOffer({ hoursLater }))).resolves.toHaveProperty('bookingId');
  });

  test('is accepted for a school with a second instructor', async () => {
    const providerOverrides = { type: 'school', instructorCount: 2 };
    const scenario = await createSecondOffer({ hoursLater: 1, providerOverrides });

    await expect(requestHold(scenario)).resolves.toHaveProperty('bookingId');
  });
});

describe('changed terms', () => {
  test('a different total is refused with the current one', async () => {
    const result = requestHold(await createScenario(), { expectedTotalEgp: 2500 });

    await expectRefusal(result, 'price_changed', { totalEgp: 3000 });
  });

  test('a different policy is refused with the current one', async () => {
    const result = requestHold(await createScenario(), { expectedPolicy: 'flexible' });

    await expectRefusal(result, 'policy_changed', { policy: 'moderate' });
  });
});

describe('a rider with 3 holds', () => {
  let scenario;
  beforeEach(async () => {
    scenario = await createScenario();
    for (let index = 0; index < 3; index += 1) await requestHold(scenario);
  });

  test('is refused a fourth one second before they expire', async () => {
    backend.clock.setNow('2027-03-10T08:09:59Z');

    await expectRefusal(requestHold(scenario), 'too_many_holds', { limit: 3 });
  });

  test('gets a fourth once they expire, before expireHolds runs', async () => {
    backend.clock.setNow('2027-03-10T08:10:00Z');

    await expect(requestHold(scenario)).resolves.toHaveProperty('bookingId');
  });
});

test('exhausted transaction retries are answered with retry_later', async () => {
  const scenario = await createScenario();
  const contentionError = Object.assign(new Error('10 ABORTED: Too much contention on these documents.'), { code: 10 });
  jest.spyOn(backend.db, 'runTransaction').mockRejectedValue(contentionError);

  await expectRefusal(requestHold(scenario), 'retry_later');
});
