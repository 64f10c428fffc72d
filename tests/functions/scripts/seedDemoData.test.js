import { seedDemoData } from '../../../dev/seed/seedDemoData.js';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.js';
import { getBookingActions } from '../../../functions/domain/bookingTransitions.js';
import { offerSchema } from '../../../functions/domain/schemas/offers.js';
import { createBackend } from '../../support/createBackend.js';

// Shortly before Cairo's spring clock change, so that the seeded sessions straddle it.
const SEED_TIME = new Date('2027-04-29T21:45:00Z');
const SEED_TIMEOUT_MS = 150_000;

let backend;
let bookingIds;

async function listDistinctValues(collectionName, fieldName) {
  return [...new Set((await backend.listDocuments(collectionName)).flatMap((document) => document[fieldName]))];
}

beforeAll(async () => {
  backend = createBackend();
  backend.clock.setNow(SEED_TIME);
  await backend.auth.createUser({ uid: 'rider' });
  await backend.writeDocument('users', { id: 'stale' });
  ({ bookingIds } = await seedDemoData(backend));
}, SEED_TIMEOUT_MS);

afterAll(() => backend.dispose());

test('earlier data is erased', async () => {
  expect(await backend.readDocument('users/stale')).toBeNull();
});

test.each([
  ['listings', 10, 'spotCode'],
  ['listings', 3, 'type'],
  ['listings', 12, 'languages'],
  ['providers', 4, 'verificationStatus'],
  ['bookings', 8, 'status'],
  ['refunds', 2, 'status'],
  ['reports', 4, 'targetType'],
])('%s cover all %d values of %s', async (collectionName, expectedCount, fieldName) => {
  expect(await listDistinctValues(collectionName, fieldName)).toHaveLength(expectedCount);
});

test('each test login has an account with a role', async () => {
  const { users } = await backend.auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));

  expect(users.filter(({ customClaims }) => customClaims.role)).toHaveLength(8);
});

test("each provider's rating equals their reviews", async () => {
  for (const provider of await backend.listDocuments('providers')) {
    const reviews = await backend.listDocuments('reviews', { providerId: provider.id });
    const ratingSum = reviews.reduce((sum, { stars }) => sum + stars, 0);

    expect(provider).toMatchObject({ ratingCount: reviews.length, ratingSum });
  }
});

test('every offer passes the offer form', async () => {
  const offers = await backend.listDocuments('offers');

  expect(offers.filter((offer) => !offerSchema.isValidSync(offer))).toEqual([]);
});

test('the scannable booking can be checked in now', async () => {
  const booking = await backend.readDocument(`bookings/${bookingIds.scannable}`);

  expect(getBookingActions({ booking, role: 'pro', now: SEED_TIME })).toContain('checkIn');
});
