import { addHours } from 'date-fns/addHours';

import {
  createCheckedInBooking,
  createConfirmedBooking,
  createHeldBooking,
  readBooking,
  startPayment,
} from '../../support/bookingFactories.js';
import { NOW, SESSION_START } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createOpenSlot, createSlot } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

function declareBadWeather(provider, slots) {
  return provider.callFunction('declareBadWeather', { slotIds: slots.map(({ id }) => id) });
}

test('cancels and fully refunds every booking of the chosen slots', async () => {
  const { provider, offer, slot } = await createConfirmedBooking(backend, { offer: { policy: 'strict' } });
  await createConfirmedBooking(backend, { provider, offer, slot });
  const laterSlot = await createSlot(backend, offer, { start: addHours(SESSION_START, 4) });
  await createConfirmedBooking(backend, { provider, offer, slot: laterSlot });

  await declareBadWeather(provider, [slot, laterSlot]);

  const expectedBooking = { status: 'cancelled_pro', cancelReason: 'weather', refundEgp: 600, refundStatus: 'issued' };
  expect(await backend.listDocuments('bookings')).toMatchObject(Array(3).fill(expectedBooking));
});

test('leaves the bookings of other slots confirmed', async () => {
  const { booking, provider, offer } = await createConfirmedBooking(backend);

  await declareBadWeather(provider, [await createSlot(backend, offer, { start: addHours(SESSION_START, 4) })]);

  expect(await readBooking(backend, booking)).toMatchObject({ status: 'confirmed' });
});

test('closes and empties the slot', async () => {
  const { provider, slot } = await createConfirmedBooking(backend);

  await declareBadWeather(provider, [slot]);

  expect(await backend.readDocument(`slots/${slot.id}`)).toMatchObject({ closedAt: NOW, booked: 0 });
});

test('removes the date from the listing', async () => {
  const { provider, offer, slot } = await createConfirmedBooking(backend);

  await declareBadWeather(provider, [slot]);

  const listing = await backend.readDocument(`listings/${provider.id}_dahab`);
  expect(listing.offers[offer.id].openDates).toEqual({});
});

test('sends the rider a notice that links to the offer', async () => {
  const { rider, provider, offer, slot } = await createConfirmedBooking(backend);

  await declareBadWeather(provider, [slot]);

  expect(await backend.listDocuments('notices', { kind: 'cancelled_for_weather' })).toMatchObject([
    { userId: rider.id, providerId: provider.id, offerId: offer.id, translationParams: { refundEgp: 600 } },
  ]);
});

test('ends a hold, whose payment is then refunded', async () => {
  const scenario = await createHeldBooking(backend);
  backend.paymentGateway.settlePayment(await startPayment(scenario), 'succeeded');

  await declareBadWeather(scenario.provider, [scenario.slot]);
  await backend.runJob('reconcilePayments');

  expect(await readBooking(backend, scenario.booking)).toMatchObject({ status: 'expired', refundEgp: 600 });
});

test('skips a booking whose cash is recorded', async () => {
  const { booking, provider, slot } = await createCheckedInBooking(backend);
  await provider.callFunction('recordCashReceived', { bookingId: booking.id });

  await declareBadWeather(provider, [slot]);

  expect(await readBooking(backend, booking)).toMatchObject({ status: 'checked_in', refundEgp: 0 });
});

test('refunds once when the slot and the call are repeated', async () => {
  const { provider, slot } = await createConfirmedBooking(backend);

  await declareBadWeather(provider, [slot, slot]);
  await declareBadWeather(provider, [slot]);

  expect(backend.paymentGateway.listRefunds()).toMatchObject([{ amountEgp: 600 }]);
});

test("changes nothing when one slot is another provider's", async () => {
  const { booking, provider, slot } = await createConfirmedBooking(backend);
  const { slot: otherSlot } = await createOpenSlot(backend);

  await expectRefusal(declareBadWeather(provider, [slot, otherSlot]), 'not_found');
  expect(await readBooking(backend, booking)).toMatchObject({ status: 'confirmed' });
});
