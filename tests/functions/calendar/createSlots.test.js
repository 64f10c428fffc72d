import { Transaction } from 'firebase-admin/firestore';

import { NOW } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createOffer, createOpenSlot, createProvider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { readOpenDates } from '../listings/listingSupport.js';

const backend = setUpBackend();
const SEASON = { fromDate: '2027-04-29', toDate: '2027-10-29', startTimes: ['09:00', '12:00', '15:00'] };

async function createSupply(overrides = {}) {
  const provider = await createProvider(backend, overrides.provider);
  return { provider, offer: await createOffer(backend, provider, overrides.offer) };
}

function createSlots({ provider, offer }, input) {
  return provider.callFunction('createSlots', {
    offerId: offer.id,
    fromDate: '2027-03-16',
    toDate: '2027-03-16',
    isoWeekdays: [1, 2, 3, 4, 5, 6, 7],
    startTimes: ['10:00'],
    capacity: 3,
    ...input,
  });
}

async function listSlotStarts() {
  return (await backend.listDocuments('slots')).map(({ start }) => start.toISOString());
}

test('createSlots writes a slot with the duration of its offer', async () => {
  const supply = await createSupply();

  const { slotIds } = await createSlots(supply);

  expect(await backend.listDocuments('slots')).toEqual([
    {
      id: slotIds[0],
      offerId: supply.offer.id,
      providerId: supply.provider.id,
      date: '2027-03-16',
      start: new Date('2027-03-16T08:00:00Z'),
      end: new Date('2027-03-16T10:00:00Z'),
      capacity: 3,
      booked: 0,
      closedAt: null,
    },
  ]);
});

test('three slots a day across both clock changes keep their Cairo times', async () => {
  await createSlots(await createSupply(), SEASON);

  const starts = await listSlotStarts();
  expect(starts).toHaveLength(552);
  expect([starts[0], starts[3], starts.at(-6), starts.at(-3)]).toEqual([
    '2027-04-29T07:00:00.000Z',
    '2027-04-30T06:00:00.000Z',
    '2027-10-28T06:00:00.000Z',
    '2027-10-29T07:00:00.000Z',
  ]);
});

test('a season reaches search with one listing write', async () => {
  const supply = await createSupply();
  const setSpy = jest.spyOn(Transaction.prototype, 'set');

  await createSlots(supply, SEASON);

  const listingWriteCount = setSpy.mock.calls.filter(([reference]) => reference.parent.id === 'listings').length;
  setSpy.mockRestore();
  expect(listingWriteCount).toBe(1);
  expect(Object.keys(await readOpenDates(backend, supply.offer))).toHaveLength(184);
});

test('only the chosen weekdays get slots', async () => {
  await createSlots(await createSupply(), { toDate: '2027-03-28', isoWeekdays: [7] });

  expect(await listSlotStarts()).toEqual(['2027-03-21T08:00:00.000Z', '2027-03-28T08:00:00.000Z']);
});

test('a start in the skipped hour and the start that it moves to give one slot', async () => {
  const pattern = { fromDate: '2027-04-30', toDate: '2027-04-30', startTimes: ['00:30', '01:30'] };

  expect(await createSlots(await createSupply(), pattern)).toEqual({ slotIds: [expect.any(String)], skippedCount: 1 });
});

test('an existing slot is skipped and keeps its seats', async () => {
  const supply = await createOpenSlot(backend, { slot: { booked: 2 } });

  expect(await createSlots(supply)).toEqual({ slotIds: [], skippedCount: 1 });
  expect(await backend.listDocuments('slots')).toEqual([supply.slot]);
});

test('creating a slot that was closed for weather reopens it', async () => {
  await createSlots(await createOpenSlot(backend, { slot: { closedAt: NOW } }));

  expect(await backend.listDocuments('slots')).toMatchObject([{ closedAt: null, capacity: 3 }]);
});

test('starts that have passed or fall in the away period are skipped', async () => {
  const supply = await createSupply({ provider: { awayFrom: '2027-03-11', awayUntil: '2027-03-12' } });

  const { skippedCount } = await createSlots(supply, { fromDate: '2027-03-10', toDate: '2027-03-13' });

  expect(skippedCount).toBe(3);
  expect(await listSlotStarts()).toEqual(['2027-03-13T08:00:00.000Z']);
});

test('a range that begins centuries ago is expanded from today', async () => {
  const result = await createSlots(await createSupply(), { fromDate: '1000-01-01', toDate: '2027-03-11' });

  expect(result).toEqual({ slotIds: [expect.any(String)], skippedCount: 1 });
});

test('a slot 365 days ahead reaches search', async () => {
  const supply = await createSupply();

  await createSlots(supply, { fromDate: '2028-03-09', toDate: '2028-03-09' });

  expect(Object.keys(await readOpenDates(backend, supply.offer))).toEqual(['2028-03-09']);
});

test.each([
  [{ toDate: '2028-03-10' }, 'too_far_ahead', { limit: 365 }],
  [{ toDate: '9999-12-31' }, 'too_far_ahead', { limit: 365 }],
  [{ toDate: '2028-02-12', startTimes: SEASON.startTimes }, 'too_many_slots', { limit: 1000, slotCount: 1002 }],
  [{ capacity: 5 }, 'capacity_above_max_riders', { count: 4 }],
  [{ toDate: '2027-03-15' }, 'invalid_input', { code: 'dateOrder' }],
  [{ startTimes: ['24:00'] }, 'invalid_input', { path: 'startTimes[0]' }],
])('the input %j is refused with %s', async (input, reason, details) => {
  await expectRefusal(createSlots(await createSupply(), input), reason, details);
});

test('a pending provider cannot create slots', async () => {
  const supply = await createSupply({ provider: { verificationStatus: 'pending' } });

  await expectRefusal(createSlots(supply), 'provider_not_verified');
});

test('an inactive offer cannot get slots', async () => {
  await expectRefusal(createSlots(await createSupply({ offer: { active: false } })), 'offer_inactive');
});

test("another provider's offer is not found", async () => {
  const { offer } = await createSupply();

  await expectRefusal(createSlots({ provider: await createProvider(backend), offer }), 'not_found');
});
