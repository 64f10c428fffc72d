import { createConfirmedBooking } from '../../support/bookingFactories.js';
import { createDeliveredMessage, createMessage } from '../../support/messageFactories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();
const EARLIER = new Date('2027-03-11T09:00:00Z');
const LATER = new Date('2027-03-11T09:00:05Z');
let booking, rider, provider;

beforeEach(async () => {
  ({ booking, rider, provider } = await createConfirmedBooking(backend));
});

function readThread(user) {
  return backend.readDocument(`chatThreads/${user.id}_${booking.id}`);
}

function sendAsRider(text, sentAt) {
  return createDeliveredMessage(backend, { booking, sender: rider, text, sentAt });
}

async function deleteAccount(user) {
  await user.callFunction('requestDeletion');
  await backend.runJob('processDeletions');
}

test('a message becomes the last message of both threads', async () => {
  const { id } = await sendAsRider('Which kite size?', LATER);

  const expectedThread = { lastMessage: { id, senderId: rider.id, text: 'Which kite size?' }, updatedAt: LATER };
  expect(await backend.listDocuments('chatThreads')).toMatchObject([expectedThread, expectedThread]);
});

test('a message is unread for its recipient only', async () => {
  await sendAsRider('Which kite size?');

  expect(await readThread(provider)).toMatchObject({ unreadCount: 1 });
  expect(await readThread(rider)).toMatchObject({ unreadCount: 0 });
});

test.each([
  [0, LATER],
  [1, EARLIER],
])('unreadCount is %i if the recipient has read until %p before the trigger runs', async (unreadCount, readUntil) => {
  await backend.db.doc(`chatThreads/${provider.id}_${booking.id}`).update({ readUntil });

  await sendAsRider('Which kite size?', LATER);

  expect(await readThread(provider)).toMatchObject({ unreadCount });
});

test("the recipient gets a push with the sender's name and the booking to open", async () => {
  await createDeliveredMessage(backend, { booking, sender: provider, text: 'A 9 m kite.' });

  expect(backend.pushService.listPushes()).toEqual([
    { userId: rider.id, title: 'Salma H.', body: 'A 9 m kite.', data: { kind: 'message', bookingId: booking.id } },
  ]);
});

test('the push of a long message is truncated between characters', async () => {
  await sendAsRider('🪁'.repeat(1000));

  expect(backend.pushService.listPushes()[0].body).toBe(`${'🪁'.repeat(500)}…`);
});

test('a trigger delivered twice counts and pushes the message once', async () => {
  const message = await sendAsRider('Which kite size?');

  await message.deliverTrigger();

  expect(await readThread(provider)).toMatchObject({ unreadCount: 1 });
  expect(backend.pushService.listPushes()).toHaveLength(1);
});

test('a message delivered out of order is counted but does not replace the newer one', async () => {
  await sendAsRider('Second', LATER);

  await sendAsRider('First', EARLIER);

  expect(await readThread(provider)).toMatchObject({
    lastMessage: { text: 'Second' },
    updatedAt: LATER,
    unreadCount: 2,
  });
});

test('a push failure leaves the message delivered', async () => {
  backend.faultInjector.setFault({ operation: 'send', failureCount: 1 });

  await sendAsRider('Which kite size?');

  expect(await readThread(provider)).toMatchObject({ unreadCount: 1 });
});

test("a late trigger does not restore a deleted sender's text", async () => {
  const message = await createMessage(backend, { booking, sender: rider, text: 'Which kite size?' });
  await deleteAccount(rider);

  await message.deliverTrigger();

  expect(await readThread(provider)).toMatchObject({ lastMessage: null });
  expect(backend.pushService.listPushes()).toEqual([]);
});

test("a late trigger does not restore a deleted recipient's thread", async () => {
  const message = await createMessage(backend, { booking, sender: provider, text: 'A 9 m kite.' });
  await deleteAccount(rider);

  await message.deliverTrigger();

  expect(await readThread(rider)).toBeNull();
  expect(backend.pushService.listPushes()).toEqual([]);
});
