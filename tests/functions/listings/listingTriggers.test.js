import { refreshListings } from '../../../functions/listings/refreshListings.js';
import { createOpenSlot, createSlot } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { countSlotReads, createListedSlot, readOpenDates } from './listingSupport.js';

const backend = setUpBackend();
const TRIGGER_NAMES = { offers: 'syncOfferListings', providers: 'syncProviderListings' };

/** Updates the document, or deletes it if `changes` is null, and returns a function that delivers its event. */
async function changeDocument(path, changes) {
  const reference = backend.db.doc(path);
  const before = await reference.get();
  await (changes ? reference.update(changes) : reference.delete());
  const event = { data: { before, after: await reference.get() } };
  return () => backend.functions[TRIGGER_NAMES[reference.parent.id]].run(event);
}

async function syncChange(path, changes) {
  const deliverEvent = await changeDocument(path, changes);
  await deliverEvent();
}

test.each([
  { displayName: 'Salma Hassan' },
  { ticked: false },
  { ratingAvg: 4.5, ratingCount: 2 },
  { awayFrom: '2027-03-11', awayUntil: '2027-03-12' },
  { photoUrl: 'https://media.test/photo' },
])('the provider change %j reaches the listing', async (changes) => {
  const { provider } = await createListedSlot(backend);

  await syncChange(`providers/${provider.id}`, changes);

  expect(await backend.listDocuments('listings')).toMatchObject([changes]);
});

test('a profile edit reads no slot', async () => {
  const { provider } = await createListedSlot(backend);

  expect(await countSlotReads(() => syncChange(`providers/${provider.id}`, { displayName: 'Salma' }))).toBe(0);
});

test('a price edit reads no slot', async () => {
  const { offer } = await createListedSlot(backend);

  expect(await countSlotReads(() => syncChange(`offers/${offer.id}`, { priceEgp: 3500 }))).toBe(0);
});

test('a provider who becomes verified is listed with their slots', async () => {
  const { provider, offer } = await createOpenSlot(backend, { provider: { verificationStatus: 'pending' } });

  await syncChange(`providers/${provider.id}`, { verificationStatus: 'verified' });

  expect(Object.keys(await readOpenDates(backend, offer))).toEqual(['2027-03-16']);
});

test('lowering instructorCount closes a slot that overlaps a booked one', async () => {
  const { provider, offer } = await createListedSlot(backend, { provider: { type: 'school', instructorCount: 2 } });
  await createSlot(backend, offer, { start: new Date('2027-03-16T09:00:00Z'), booked: 4 });

  await syncChange(`providers/${provider.id}`, { instructorCount: 1 });

  expect(await readOpenDates(backend, offer)).toEqual({});
});

test('moving to another spot moves the provider count', async () => {
  const { provider } = await createListedSlot(backend, { offer: { active: false } });

  await syncChange(`providers/${provider.id}`, { spots: ['safaga'] });

  expect(await backend.listDocuments('spots')).toEqual([
    { id: 'dahab', providerCount: 0 },
    { id: 'safaga', providerCount: 1 },
  ]);
});

test('a deleted provider leaves search', async () => {
  const { provider } = await createListedSlot(backend);

  await syncChange(`providers/${provider.id}`, null);

  expect(await backend.listDocuments('listings')).toEqual([]);
});

test('a deactivated offer leaves the listing', async () => {
  const { provider, offer } = await createListedSlot(backend);

  await syncChange(`offers/${offer.id}`, { active: false });

  expect((await backend.readDocument(`listings/${provider.id}_dahab`)).offers).toEqual({});
});

test('a reactivated offer returns with its open dates', async () => {
  const { offer } = await createListedSlot(backend, { offer: { active: false } });

  await syncChange(`offers/${offer.id}`, { active: true });

  expect(Object.keys(await readOpenDates(backend, offer))).toEqual(['2027-03-16']);
});

test('events delivered out of order and twice leave the latest price', async () => {
  const { offer } = await createListedSlot(backend);
  const deliverFirstEvent = await changeDocument(`offers/${offer.id}`, { priceEgp: 3500 });
  const deliverSecondEvent = await changeDocument(`offers/${offer.id}`, { priceEgp: 4000 });

  await deliverSecondEvent();
  await deliverFirstEvent();
  await deliverFirstEvent();

  expect(await backend.listDocuments('listings')).toMatchObject([{ offers: { [offer.id]: { priceEgp: 4000 } } }]);
});

test('the provider trigger repairs the listing after a failed refresh', async () => {
  const { provider, offer, slot } = await createListedSlot(backend);
  await backend.db.doc(`slots/${slot.id}`).update({ booked: 4 });
  const reference = backend.db.doc(`providers/${provider.id}`);
  const before = await reference.get();
  jest.spyOn(backend.db, 'runTransaction').mockRejectedValueOnce(new Error('too much contention'));
  await refreshListings(backend, { providerId: provider.id, dates: [slot.date] });

  await backend.functions.syncProviderListings.run({ data: { before, after: await reference.get() } });

  expect(await readOpenDates(backend, offer)).toEqual({});
});
