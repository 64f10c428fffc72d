import { addMinutes } from 'date-fns/addMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { serverTimestamp } from 'firebase/firestore';

import { MAX_LONG_TEXT_LENGTH } from '../../functions/domain/limits.js';
import { NOW } from '../support/builders.js';
import { DOCUMENTS } from './support/documents.js';
import { listTextCases } from './support/fieldCases.js';
import { setUpRules } from './support/setUpRules.js';

const clients = setUpRules();

describe('messages', () => {
  const riderMessage = { ...DOCUMENTS.messages, sentAt: serverTimestamp() };
  const proMessage = { ...riderMessage, senderId: 'pro-1' };

  test.each([
    ...listTextCases('text', { maxLength: MAX_LONG_TEXT_LENGTH, isRequired: true }),
    ['text', 'the longest Arabic text', 'allowed', 'س'.repeat(MAX_LONG_TEXT_LENGTH)],
    ['senderId', 'the counterpart', 'denied', 'pro-1'],
    ['sentAt', 'the device time', 'denied', new Date()],
    ['bookingId', 'a missing booking', 'denied', 'booking-2'],
    ['bookingId', 'a path', 'denied', 'a/b'],
    ['deliveredAt', 'an instant', 'denied', NOW],
    ['id', 'text with a space', 'denied', 'message 1'],
  ])('sending with %s set to %s is %s', async (field, _, expected, value) => {
    expect(await clients.rider.set('messages', { ...riderMessage, [field]: value })).toBe(expected);
  });

  test("the booking's provider can send", async () => {
    expect(await clients.pro.set('messages', proMessage)).toBe('allowed');
  });

  test.each([
    ['otherRider', 'rider-2'],
    ['otherPro', 'pro-2'],
    ['verifier', 'verifier-1'],
  ])('%s cannot send under their own id', async (clientName, senderId) => {
    expect(await clients[clientName].set('messages', { ...riderMessage, senderId })).toBe('denied');
  });

  test.each([
    ['a minute before chatClosesAt', 'allowed', (now) => ({ chatClosesAt: addMinutes(now, 1) })],
    ['a second after chatClosesAt', 'denied', (now) => ({ chatClosesAt: subSeconds(now, 1) })],
    ['before confirmation', 'denied', () => ({ status: 'held', chatClosesAt: null })],
    ['after a cancellation', 'allowed', () => ({ status: 'cancelled_pro' })],
    ['to a deleted provider', 'denied', () => ({ providerId: null })],
  ])('sending %s is %s', async (_, expected, getBookingChanges) => {
    await clients.server.update('bookings/booking-1', getBookingChanges(new Date()));

    expect(await clients.rider.set('messages', riderMessage)).toBe(expected);
  });

  test('a closed thread stays readable', async () => {
    await clients.server.update('bookings/booking-1', { chatClosesAt: new Date(0) });

    expect(await clients.rider.list('messages', { bookingId: 'booking-1' })).toBe('allowed');
  });

  test('blocking a third user does not stop messages', async () => {
    await clients.server.update('users/rider-1', { blockedUserIds: ['pro-2'] });

    expect(await clients.rider.set('messages', riderMessage)).toBe('allowed');
  });

  describe.each([
    ['rider-1', 'pro-1'],
    ['pro-1', 'rider-1'],
  ])('after %s blocks %s', (userId, blockedUserId) => {
    beforeEach(() => clients.server.update(`users/${userId}`, { blockedUserIds: [blockedUserId] }));

    test('the rider cannot send', async () => {
      expect(await clients.rider.set('messages', riderMessage)).toBe('denied');
    });

    test('the provider cannot send', async () => {
      expect(await clients.pro.set('messages', proMessage)).toBe('denied');
    });
  });
});

describe('chatThreads', () => {
  test.each([
    [0, 'allowed'],
    [1, 'denied'],
    [-1, 'denied'],
    ['0', 'denied'],
  ])('setting unreadCount to %p is %s', async (unreadCount, expected) => {
    await clients.server.set('chatThreads', DOCUMENTS.chatThreads);

    expect(await clients.rider.update('chatThreads/rider-1_booking-1', { unreadCount })).toBe(expected);
  });

  test.each([
    [new Date('2027-03-11T09:00:00Z'), 'allowed'],
    [null, 'allowed'],
    ['2027-03-11', 'denied'],
  ])('setting readUntil to %p is %s', async (readUntil, expected) => {
    await clients.server.set('chatThreads', DOCUMENTS.chatThreads);

    expect(await clients.rider.update('chatThreads/rider-1_booking-1', { unreadCount: 0, readUntil })).toBe(expected);
  });
});

describe('notices', () => {
  test('read must be a boolean', async () => {
    await clients.server.set('notices', DOCUMENTS.notices);

    expect(await clients.rider.update('notices/notice-1', { read: 'yes' })).toBe('denied');
  });

  test('one batch marks 100 notices as read within the access-call limit', async () => {
    const noticeIds = Array.from({ length: 100 }, (_, index) => `notice-${index}`);
    const noticePaths = noticeIds.map((id) => `notices/${id}`);
    await Promise.all(noticeIds.map((id) => clients.server.set('notices', { ...DOCUMENTS.notices, id })));

    expect(await clients.rider.updateInBatch(noticePaths, { read: true })).toBe('allowed');
  });
});

describe('waitlist', () => {
  const entry = { ...DOCUMENTS.waitlist, createdAt: serverTimestamp() };

  test.each([
    ['notifiedAt set', { notifiedAt: NOW }],
    ['the device time as createdAt', { createdAt: new Date() }],
    ['an id that names another provider', { id: 'pro-2_rider-1' }],
    ['another rider', { id: 'pro-1_rider-2', riderId: 'rider-2' }],
    ['a missing provider', { id: 'pro-9_rider-1', providerId: 'pro-9' }],
    ['an unknown field', { priority: 1 }],
  ])('joining with %s is denied', async (_, changes) => {
    expect(await clients.rider.set('waitlist', { ...entry, ...changes })).toBe('denied');
  });

  test.each([
    ['is not away', { awayFrom: null, awayUntil: null }],
    ['is rejected', { verificationStatus: 'rejected' }],
  ])('joining is denied if the provider %s', async (_, changes) => {
    await clients.server.update('providers/pro-1', changes);

    expect(await clients.rider.set('waitlist', entry)).toBe('denied');
  });

  test('a pro cannot join', async () => {
    expect(await clients.otherPro.set('waitlist', { ...entry, id: 'pro-1_pro-2', riderId: 'pro-2' })).toBe('denied');
  });

  test('a notified rider can join again for a later absence', async () => {
    await clients.server.set('waitlist', { ...DOCUMENTS.waitlist, notifiedAt: NOW });

    expect(await clients.rider.set('waitlist', entry)).toBe('allowed');
  });

  test('a rider can leave after the provider has returned', async () => {
    await clients.server.set('waitlist', DOCUMENTS.waitlist);
    await clients.server.update('providers/pro-1', { awayFrom: null, awayUntil: null });

    expect(await clients.rider.delete('waitlist/pro-1_rider-1')).toBe('allowed');
  });

  test('deleting an own entry that is already missing is allowed', async () => {
    expect(await clients.rider.delete('waitlist/pro-1_rider-1')).toBe('allowed');
  });
});
