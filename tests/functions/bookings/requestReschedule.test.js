import { addHours } from 'date-fns/addHours';

import { createConfirmedBooking, readBookedSeats, requestMove } from '../../support/bookingFactories.js';
import { SESSION_START } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createOffer, createOpenSlot, createRider, createSlot } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

const NEW_START = new Date('2027-03-20T08:00:00Z');

let scenario;
let newSlot;
beforeEach(async () => {
  scenario = await createConfirmedBooking(backend);
  newSlot = await createSlot(backend, scenario.offer, { start: NEW_START });
});

async function createOtherOfferSlot({ priceEgp, start = NEW_START }) {
  return createSlot(backend, await createOffer(backend, scenario.provider, { priceEgp }), { start });
}

test('creates a pending request that expires after 48 hours', async () => {
  const { rescheduleRequestId } = await requestMove(scenario, newSlot);

  expect(await backend.readDocument(`rescheduleRequests/${rescheduleRequestId}`)).toMatchObject({
    status: 'pending',
    oldStart: SESSION_START,
    newStart: NEW_START,
    newTotalEgp: 3000,
    expiresAt: new Date('2027-03-12T08:00:00Z'),
  });
});

test('expires at the original start when that is sooner', async () => {
  backend.clock.setNow('2027-03-15T08:00:00Z');

  await requestMove(scenario, newSlot);

  expect(await backend.listDocuments('rescheduleRequests')).toMatchObject([{ expiresAt: SESSION_START }]);
});

test('reserves no seat', async () => {
  await requestMove(scenario, newSlot);

  expect(await readBookedSeats(backend, newSlot)).toBe(0);
});

test('notifies the provider', async () => {
  await requestMove(scenario, newSlot);

  expect(await backend.listDocuments('notices', { kind: 'reschedule_requested' })).toMatchObject([
    { userId: scenario.provider.id, translationParams: { newStart: '2027-03-20T08:00:00.000Z' } },
  ]);
});

test('keeps the booked total within the same offer after its price rises', async () => {
  await backend.db.doc(`offers/${scenario.offer.id}`).update({ priceEgp: 4000 });

  await requestMove(scenario, newSlot, 3000);

  expect(await backend.listDocuments('rescheduleRequests')).toMatchObject([{ newTotalEgp: 3000 }]);
});

test('accepts a slot that only the booking itself overlaps', async () => {
  const overlappingSlot = await createOtherOfferSlot({ priceEgp: 3000, start: addHours(SESSION_START, 1) });

  await expect(requestMove(scenario, overlappingSlot)).resolves.toHaveProperty('rescheduleRequestId');
});

test('accepts a total equal to the deposit', async () => {
  const slot = await createOtherOfferSlot({ priceEgp: 600 });

  await expect(requestMove(scenario, slot, 600)).resolves.toHaveProperty('rescheduleRequestId');
});

test('refuses a total below the deposit', async () => {
  await expectRefusal(requestMove(scenario, await createOtherOfferSlot({ priceEgp: 599 }), 599), 'total_below_deposit');
});

test('refuses a total that the rider has not seen', async () => {
  const slot = await createOtherOfferSlot({ priceEgp: 4000 });

  await expectRefusal(requestMove(scenario, slot, 3000), 'price_changed', { totalEgp: 4000 });
});

test('refuses a second pending request', async () => {
  await requestMove(scenario, newSlot);

  await expectRefusal(requestMove(scenario, newSlot), 'reschedule_pending');
});

test("refuses the booking's own slot", async () => {
  await expectRefusal(requestMove(scenario, scenario.slot), 'same_slot');
});

test('refuses a full slot', async () => {
  await backend.db.doc(`slots/${newSlot.id}`).update({ booked: 4 });

  await expectRefusal(requestMove(scenario, newSlot), 'slot_full');
});

test("refuses another provider's slot", async () => {
  const { slot } = await createOpenSlot(backend);

  await expectRefusal(requestMove(scenario, slot), 'not_found');
});

test("refuses another rider's booking", async () => {
  await expectRefusal(requestMove({ ...scenario, rider: await createRider(backend) }, newSlot), 'not_found');
});

test('refuses one second after the original start', async () => {
  backend.clock.setNow('2027-03-16T08:00:01Z');

  await expectRefusal(requestMove(scenario, newSlot), 'session_started');
});
