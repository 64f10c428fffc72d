import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';

import { buildBooking, buildUser } from '../support/builders';
import { setUpClient } from '../support/emulators/setUpClient';
import { setUpEmulatorBackend } from '../support/emulators/setUpEmulatorBackend';
import { getClosedPorts } from '../support/emulators/unreachablePorts';
import { observeQuery } from './observeQuery';

const THREAD_START = new Date('2020-01-01T00:00:00Z');

// A project of its own keeps thousands of messages from firing the Functions emulator's triggers.
const projectId = `demo-${randomUUID()}`;
const client = setUpClient();
const backend = setUpEmulatorBackend(projectId);
let api;
let rider;

beforeEach(async () => {
  rider = await backend.createRider();
  ({ api } = await client.startServices({ projectId }));
  await api.signIn(rider);
});

/** Returns the expected messages from `firstNumber` down to `lastNumber`. */
function listMessages(firstNumber, lastNumber) {
  return Array.from({ length: firstNumber - lastNumber + 1 }, (_, index) => ({ text: `${firstNumber - index}` }));
}

/** Subscribes to a new thread. A message's text is its number, and a higher number is a later message. */
async function openThread(messageCount) {
  const bookingId = randomUUID();
  await backend.writeDocument('bookings', buildBooking({ id: bookingId, riderId: rider.id, start: new Date() }));
  const getReference = (text) => backend.db.doc(`messages/${bookingId}_${text}`);

  function addMessages(messages) {
    const batch = backend.db.batch();
    for (const { text } of messages) {
      batch.set(getReference(text), {
        bookingId,
        senderId: 'pro-1',
        text,
        sentAt: addSeconds(THREAD_START, Number(text)),
      });
    }
    return batch.commit();
  }

  await addMessages(listMessages(messageCount, 1));
  const query = observeQuery(api, 'listMessages', { bookingId });
  await query.waitForResult({ data: expect.any(Array) });
  return { ...query, bookingId, addMessages, deleteMessage: (text) => getReference(text).delete() };
}

describe('a paged query', () => {
  test.each([50, 5000])('delivers only the newest 30 of %i messages', async (messageCount) => {
    const { results } = await openThread(messageCount);

    expect(results).toMatchObject([{ data: listMessages(messageCount, messageCount - 29), hasMore: true }]);
  });

  test('has no gap or duplicate when documents are inserted before, while and after pages load', async () => {
    const thread = await openThread(70);
    await thread.addMessages(listMessages(73, 71));
    await thread.waitForResult({ data: listMessages(73, 44), hasMore: true });

    // Orders the write between the request for the page and its listeners; the emulator loses one that overlaps them.
    await client.runWhileDisconnected(async () => {
      thread.loadMore();
      await thread.addMessages(listMessages(76, 74));
    });
    await thread.waitForResult({ data: listMessages(76, 14), hasMore: true });

    thread.loadMore();
    await thread.waitForResult({ data: listMessages(76, 1), hasMore: false });
    await thread.addMessages([{ text: '77' }, { text: '43.5' }]);
    await thread.waitForResult({ data: [...listMessages(77, 44), { text: '43.5' }, ...listMessages(43, 1)] });
  });

  test('loads one page for repeated loadMore calls', async () => {
    const thread = await openThread(100);

    thread.loadMore();
    thread.loadMore();

    await thread.waitForResult({ data: listMessages(100, 41), hasMore: true });
  });

  test('ends when the document count is a multiple of the page size', async () => {
    const thread = await openThread(30);

    thread.loadMore();

    await thread.waitForResult({ data: listMessages(30, 1), hasMore: false });
  });

  test('drops a deleted document that ended a page', async () => {
    const thread = await openThread(40);
    thread.loadMore();
    await thread.waitForResult({ data: listMessages(40, 1) });

    await thread.deleteMessage('11');

    await thread.waitForResult({ data: [...listMessages(40, 12), ...listMessages(10, 1)] });
  });
});

describe('a document query', () => {
  test('delivers Timestamps as Dates', async () => {
    const query = observeQuery(api, 'getUser', { userId: rider.id });

    await query.waitForResult({ data: { id: rider.id, createdAt: new Date('2027-03-10T08:00:00Z') } });
  });

  test('delivers null for a missing public document', async () => {
    const query = observeQuery(api, 'getListing', { providerId: 'missing', spotCode: 'dahab' });

    await query.waitForResult({ data: null });
  });

  test.each(['missing', 'a/b'])('fails with not_allowed for the booking id "%s"', async (bookingId) => {
    const { errors } = observeQuery(api, 'getBooking', { bookingId });

    await waitFor(() => expect(errors).toMatchObject([{ name: 'ServiceError', reason: 'not_allowed' }]));
  });
});

describe('a write', () => {
  test('that the rules refuse rejects, and the listener shows the stored document again', async () => {
    const query = observeQuery(api, 'getUser', { userId: rider.id });
    await query.waitForResult({ data: { name: 'Lena Vogel' } });

    await expect(api.updateUser({ name: '' })).rejects.toMatchObject({ name: 'ServiceError', reason: 'not_allowed' });

    await waitFor(() => expect(query.results.map(({ data }) => data.name)).toEqual(['Lena Vogel', '', 'Lena Vogel']));
  });

  test('of a message succeeds again without a second message', async () => {
    await backend.writeDocument('users', buildUser({ id: 'pro-1', role: 'pro' }));
    const { bookingId } = await openThread(1);
    const message = { messageId: randomUUID(), bookingId, text: 'On my way' };
    await api.sendMessage(message);

    await api.sendMessage(message);

    expect(await backend.listDocuments('messages', { senderId: rider.id })).toMatchObject([{ text: 'On my way' }]);
  });
});

test("an unreachable backend is reported, and Firestore's empty fromCache snapshots are not delivered", async () => {
  ({ api } = await client.startServices({ projectId, ports: await getClosedPorts() }));
  const onReachability = jest.fn();
  api.subscribeToReachability(onReachability);

  const queries = [
    observeQuery(api, 'getUser', { userId: rider.id }),
    observeQuery(api, 'listListings', { spotCode: 'dahab' }),
    observeQuery(api, 'listNotices', { userId: rider.id }),
  ];

  await waitFor(() => expect(onReachability).toHaveBeenLastCalledWith(false));
  expect(queries.flatMap(({ results, errors }) => [...results, ...errors])).toEqual([]);
});
