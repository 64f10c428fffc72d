import { createHeldBooking, readBookedSeats, readBooking, startPayment } from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

describe('releaseHold', () => {
  const releaseHold = ({ rider, booking }) => rider.callFunction('releaseHold', { bookingId: booking.id });

  test('expires the booking and frees its seats', async () => {
    const scenario = await createHeldBooking(backend, { riders: 2 });

    expect(await releaseHold(scenario)).toEqual({ bookingStatus: 'expired' });
    expect(await readBookedSeats(backend, scenario.slot)).toBe(0);
  });

  test('frees the seats once when repeated', async () => {
    const scenario = await createHeldBooking(backend);
    await releaseHold(scenario);

    await releaseHold(scenario);

    expect(await readBookedSeats(backend, scenario.slot)).toBe(0);
  });

  test('confirms the booking instead when its payment has succeeded', async () => {
    const scenario = await createHeldBooking(backend);
    backend.paymentGateway.settlePayment(await startPayment(scenario), 'succeeded');

    expect(await releaseHold(scenario)).toEqual({ bookingStatus: 'confirmed' });
  });

  test('keeps the hold when the gateway cannot report a pending payment', async () => {
    const scenario = await createHeldBooking(backend);
    await startPayment(scenario);
    backend.faultInjector.setFault({ operation: 'getPayment', failureCount: 1 });

    await expectRefusal(releaseHold(scenario), 'gateway_unavailable');
    expect(await readBooking(backend, scenario.booking)).toMatchObject({ status: 'held' });
  });

  test("refuses another rider's hold", async () => {
    const { booking } = await createHeldBooking(backend);

    await expectRefusal(releaseHold({ booking, rider: await createRider(backend) }), 'not_found');
  });
});

describe('expireHolds', () => {
  function expireHoldsAt(instant) {
    backend.clock.setNow(instant);
    return backend.runJob('expireHolds');
  }

  test.each([
    ['2027-03-10T08:09:59Z', 'held', 1],
    ['2027-03-10T08:10:00Z', 'expired', 0],
  ])('at %s leaves a hold of 08:00 with an abandoned payment %s', async (instant, status, bookedSeats) => {
    const scenario = await createHeldBooking(backend);
    await startPayment(scenario);

    await expireHoldsAt(instant);

    expect(await readBooking(backend, scenario.booking)).toMatchObject({ status });
    expect(await readBookedSeats(backend, scenario.slot)).toBe(bookedSeats);
  });

  test('returns the seats to the listing', async () => {
    const { provider, offer } = await createHeldBooking(backend, { riders: 4 });

    await expireHoldsAt('2027-03-10T08:10:00Z');

    const listing = await backend.readDocument(`listings/${provider.id}_dahab`);
    expect(listing.offers[offer.id].openDates['2027-03-16'].freeSeats).toBe(4);
  });

  test('confirms a rider who paid in time and never called confirmPayment', async () => {
    const scenario = await createHeldBooking(backend);
    backend.paymentGateway.settlePayment(await startPayment(scenario), 'succeeded');

    await expireHoldsAt('2027-03-10T08:11:00Z');

    expect(await readBooking(backend, scenario.booking)).toMatchObject({ status: 'confirmed' });
  });

  test.each([
    ['2027-03-10T08:40:00Z', 'held'],
    ['2027-03-10T08:40:01Z', 'expired'],
  ])('at %s leaves a hold %s while the gateway is unreachable', async (instant, status) => {
    const scenario = await createHeldBooking(backend);
    await startPayment(scenario);
    backend.faultInjector.setFault({ operation: 'getPayment', failureCount: 1 });

    await expireHoldsAt(instant);

    expect(await readBooking(backend, scenario.booking)).toMatchObject({ status });
  });

  test('continues past a hold that fails', async () => {
    await startPayment(await createHeldBooking(backend));
    backend.clock.setNow('2027-03-10T08:01:00Z');
    const { booking: laterBooking } = await createHeldBooking(backend);
    backend.faultInjector.setFault({ operation: 'getPayment', failureCount: 1 });

    expect(await expireHoldsAt('2027-03-10T08:11:00Z')).toEqual({ failureCount: 1 });
    expect(await readBooking(backend, laterBooking)).toMatchObject({ status: 'expired' });
  });
});
