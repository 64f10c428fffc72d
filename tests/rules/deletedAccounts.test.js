import { serverTimestamp } from 'firebase/firestore';

import { buildOffer, NOW } from '../support/builders.js';
import { DOCUMENTS } from './support/documents.js';
import { setUpRules } from './support/setUpRules.js';

const USER_PATHS = ['users/rider-1', 'users/pro-1'];

const clients = setUpRules();

beforeEach(() =>
  Promise.all(
    ['offers', 'chatThreads', 'notices', 'waitlist'].map((name) => clients.server.set(name, DOCUMENTS[name])),
  ),
);

describe.each([
  ['renaming the account', () => clients.rider.update('users/rider-1', { name: 'Lena' })],
  ['editing the profile', () => clients.pro.update('providers/pro-1', { bio: 'Ten seasons.' })],
  ['creating an offer', () => clients.pro.set('offers', buildOffer({ id: 'offer-2' }))],
  ['editing an offer', () => clients.pro.update('offers/offer-1', { priceEgp: 3500 })],
  ['sending a message', () => clients.rider.set('messages', { ...DOCUMENTS.messages, sentAt: serverTimestamp() })],
  ['resetting an unread count', () => clients.rider.update('chatThreads/rider-1_booking-1', { unreadCount: 0 })],
  ['marking a notice as read', () => clients.rider.update('notices/notice-1', { read: true })],
  [
    'joining a waiting list',
    () => clients.rider.set('waitlist', { ...DOCUMENTS.waitlist, createdAt: serverTimestamp() }),
  ],
  ['leaving a waiting list', () => clients.rider.delete('waitlist/pro-1_rider-1')],
])('%s', (_, sendWrite) => {
  test('is allowed to an active account', async () => {
    expect(await sendWrite()).toBe('allowed');
  });

  test('is denied after a deletion request', async () => {
    await Promise.all(USER_PATHS.map((userPath) => clients.server.update(userPath, { deletionRequestedAt: NOW })));

    expect(await sendWrite()).toBe('denied');
  });

  test('is denied once the user document is deleted', async () => {
    await Promise.all(USER_PATHS.map((userPath) => clients.server.delete(userPath)));

    expect(await sendWrite()).toBe('denied');
  });
});

describe('a user who has requested deletion', () => {
  beforeEach(() => clients.server.update('users/rider-1', { deletionRequestedAt: NOW }));

  test('cannot clear the request', async () => {
    expect(await clients.rider.update('users/rider-1', { deletionRequestedAt: null })).toBe('denied');
  });

  test('can still read its status', async () => {
    expect(await clients.rider.get('users/rider-1')).toBe('allowed');
  });
});
