import * as logger from 'firebase-functions/logger';

import { refreshListings } from '../../../functions/listings/refreshListings.js';
import { createOffer, createProvider, createSlot } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { countSlotReads, createListedSlot, readOpenDates } from './listingSupport.js';

const backend = setUpBackend();

function refreshDates(provider, ...dates) {
  return refreshListings(backend, { providerId: provider.id, dates });
}

test('a listing holds the card fields and the open dates of each offer', async () => {
  const { provider, offer } = await createListedSlot(backend);

  expect(await backend.listDocuments('listings')).toEqual([
    {
      id: `${provider.id}_dahab`,
      providerId: provider.id,
      spotCode: 'dahab',
      type: 'instructor',
      displayName: 'Salma H.',
      photoUrl: null,
      coverUrl: null,
      languages: ['de', 'en'],
      ticked: true,
      ratingAvg: 0,
      ratingCount: 0,
      awayFrom: null,
      awayUntil: null,
      offers: {
        [offer.id]: {
          level: 'beginner',
          languages: ['de', 'en'],
          priceEgp: 3000,
          maxRiders: 4,
          openDates: { '2027-03-16': { freeSeats: 4, lastStartTime: '10:00' } },
        },
      },
    },
  ]);
});

test('a pending provider has no listing', async () => {
  await createListedSlot(backend, { provider: { verificationStatus: 'pending' } });

  expect(await backend.listDocuments('listings')).toEqual([]);
});

test('a provider is listed at the spots of their profile and of their offers', async () => {
  await createListedSlot(backend, { provider: { spots: ['safaga'] } });

  expect(await backend.listDocuments('listings')).toMatchObject([{ spotCode: 'dahab' }, { spotCode: 'safaga' }]);
});

test('a date has the most free seats of one slot and the last open start', async () => {
  const { provider, offer } = await createListedSlot(backend, { slot: { booked: 1 } });
  await createSlot(backend, offer, { start: new Date('2027-03-16T11:00:00Z'), booked: 3 });
  await createSlot(backend, offer, { start: new Date('2027-03-16T14:00:00Z'), booked: 4 });

  await refreshDates(provider, '2027-03-16');

  expect(await readOpenDates(backend, offer)).toEqual({ '2027-03-16': { freeSeats: 3, lastStartTime: '13:00' } });
});

test('open dates ignore the away period, which the search filter applies', async () => {
  const { offer } = await createListedSlot(backend, { provider: { awayFrom: '2027-03-15', awayUntil: '2027-03-17' } });

  expect(Object.keys(await readOpenDates(backend, offer))).toEqual(['2027-03-16']);
});

test("a booking of an inactive offer closes the instructor's overlapping slot", async () => {
  const { provider, offer } = await createListedSlot(backend);
  await createSlot(backend, await createOffer(backend, provider, { active: false }), { booked: 1 });

  await refreshDates(provider, '2027-03-16');

  expect(await readOpenDates(backend, offer)).toEqual({});
});

test.each([
  { side: 'next', openStart: '2027-03-17T00:30+02:00', bookedStart: '2027-03-16T23:00+02:00' },
  { side: 'previous', openStart: '2027-03-15T23:00+02:00', bookedStart: '2027-03-16T00:30+02:00' },
])('a booking closes an overlapping slot of the $side date', async ({ openStart, bookedStart }) => {
  const { provider, offer } = await createListedSlot(backend, { slot: { start: new Date(openStart) } });
  await createSlot(backend, offer, { start: new Date(bookedStart), booked: 4 });

  await refreshDates(provider, '2027-03-16');

  expect(await readOpenDates(backend, offer)).toEqual({});
});

test('a refresh reads no slot between two changed dates', async () => {
  const { provider, offer } = await createListedSlot(backend);
  for (const day of [17, 18, 19, 20]) await createSlot(backend, offer, { start: new Date(`2027-03-${day}T08:00Z`) });

  expect(await countSlotReads(() => refreshDates(provider, '2027-03-20', '2027-03-16'))).toBe(2);
});

test('a refresh keeps the dates that did not change', async () => {
  const { provider, offer } = await createListedSlot(backend);

  await refreshDates(provider, '2027-03-20');

  expect(Object.keys(await readOpenDates(backend, offer))).toEqual(['2027-03-16']);
});

test('a refresh drops past dates', async () => {
  const { provider, offer } = await createListedSlot(backend);
  backend.clock.setNow('2027-03-17T08:00:00Z');

  await refreshDates(provider, '2027-03-20');

  expect(await readOpenDates(backend, offer)).toEqual({});
});

test('concurrent refreshes of different dates lose no date', async () => {
  const { provider, offer } = await createListedSlot(backend);
  const dates = ['2027-03-18', '2027-03-20', '2027-03-22'];
  for (const date of dates) await createSlot(backend, offer, { start: new Date(`${date}T08:00Z`) });

  await Promise.all(dates.map((date) => refreshDates(provider, date)));

  expect(Object.keys(await readOpenDates(backend, offer)).sort()).toEqual(['2027-03-16', ...dates]);
});

test('a spot counts a provider once, however often they are refreshed', async () => {
  const { provider } = await createListedSlot(backend);
  await createListedSlot(backend);

  await refreshDates(provider, '2027-03-16');

  expect(await backend.readDocument('spots/dahab')).toMatchObject({ providerCount: 2 });
});

test('a listing holds the 30 cheapest of 31 offers', async () => {
  const provider = await createProvider(backend);
  await Promise.all(
    Array.from({ length: 31 }, (_, index) => createOffer(backend, provider, { priceEgp: 101 + index })),
  );

  await refreshDates(provider);

  const { offers } = await backend.readDocument(`listings/${provider.id}_dahab`);
  expect(Math.max(...Object.values(offers).map(({ priceEgp }) => priceEgp))).toBe(130);
});

test('a failed refresh is logged and does not throw', async () => {
  const error = new Error('unavailable');
  jest.spyOn(backend.db, 'runTransaction').mockRejectedValue(error);

  await refreshDates({ id: 'pro-1' }, '2027-03-16');

  expect(logger.error).toHaveBeenCalledWith('refreshing the listings of providerId "pro-1" failed', error);
});
