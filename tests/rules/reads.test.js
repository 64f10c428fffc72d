import { setUpRules } from './support/setUpRules.js';

const clients = setUpRules();

describe.each([
  ['waitlist/pro-1_rider-1', 'rider', 'pro'],
  ['chatThreads/rider-1_booking-1', 'rider', 'pro'],
  ['checkInCredentials/booking-1', 'rider', 'pro'],
  ['monthlySummaries/pro-1_2027-03', 'pro', 'rider'],
])('the missing document %s', (documentPath, ownerName, counterpartName) => {
  test('is readable by its future owner', async () => {
    expect(await clients[ownerName].get(documentPath)).toBe('allowed');
  });

  test.each(['guest', 'otherRider', counterpartName])('is denied to %s, as an existing one is', async (clientName) => {
    expect(await clients[clientName].get(documentPath)).toBe('denied');
  });
});

test.each(['chatThreads/rider-10_booking-1', 'waitlist/pro-1_other-rider-1'])(
  'the missing document %s is denied to a user whose id is only part of its owner id',
  async (documentPath) => {
    expect(await clients.rider.get(documentPath)).toBe('denied');
  },
);

describe.each([
  ['bookings', 'rider', { riderId: 'rider-1' }],
  ['bookings', 'pro', { providerId: 'pro-1' }],
  ['rescheduleRequests', 'rider', { riderId: 'rider-1' }],
  ['rescheduleRequests', 'pro', { providerId: 'pro-1' }],
  ['checkInCredentials', 'rider', { riderId: 'rider-1' }],
  ['payments', 'rider', { riderId: 'rider-1' }],
  ['waitlist', 'rider', { riderId: 'rider-1' }],
  ['messages', 'pro', { bookingId: 'booking-1' }],
  ['notices', 'pro', { userId: 'pro-1' }],
  ['chatThreads', 'pro', { userId: 'pro-1' }],
  ['offers', 'guest', { providerId: 'pro-1' }],
  ['slots', 'guest', { providerId: 'pro-1' }],
  ['documents', 'pro', { providerId: 'pro-1' }],
])('a list of %s by %s', (collectionName, clientName, filters) => {
  test(`is allowed with a filter on ${Object.keys(filters)}`, async () => {
    expect(await clients[clientName].list(collectionName, filters)).toBe('allowed');
  });

  test('is denied without a filter', async () => {
    expect(await clients[clientName].list(collectionName)).toBe('denied');
  });
});

test.each(['documents', 'auditLog', 'reports'])('a verifier lists %s without a filter', async (collectionName) => {
  expect(await clients.verifier.list(collectionName)).toBe('allowed');
});
