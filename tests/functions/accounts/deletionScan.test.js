import { renderNotice } from '../../../functions/domain/renderNotice.js';
import { NOW } from '../../support/builders.js';
import { createBackend } from '../../support/createBackend.js';
import { dumpDatabase } from '../../support/dumpDatabase.js';
import { createFullHistory } from './createFullHistory.js';

const PERSONAL_DATA_PATTERNS = {
  rider: /\b(Lena|Vogel)\b|lena@|1001234567|room 214|calm and clear|rider-device/,
  provider:
    /\b(Salma|Hassan)\b|salma@|778899"|van is red|Thank you|Nine seasons|First flights|blue container|pro-device/,
  verifier: /\b(Nour|Adel)\b|nour@|verifier-device/,
};

/** Returns each Firestore document (with its path), Auth user and media key as one string. */
async function listRecords(backend) {
  const { users: authUsers } = await backend.auth.listUsers();
  const documents = Object.entries(await dumpDatabase(backend));
  return [...documents, ...authUsers, ...backend.mediaStore.listKeys()].map((record) => JSON.stringify(record));
}

async function listFieldValues(backend, collectionName, field) {
  return (await backend.listDocuments(collectionName)).map((document) => document[field]);
}

/** Returns an object that, in the tests of the block, holds a full history from which `userKey` has been deleted. */
function setUpDeletion(userKey) {
  const state = {};
  beforeAll(async () => {
    state.backend = createBackend();
    state.backend.clock.setNow(NOW);
    state.users = await createFullHistory(state.backend);
    state.recordsBefore = await listRecords(state.backend);
    await state.users[userKey].callFunction('requestDeletion');
    await state.backend.runJob('processDeletions');
    state.recordsAfter = await listRecords(state.backend);
  });
  afterAll(() => state.backend.dispose());
  return state;
}

function describeErasure(state, userKey) {
  test('no document, Auth user or file has their name, contact details or texts', () => {
    const isPersonal = (record) => PERSONAL_DATA_PATTERNS[userKey].test(record);

    expect(state.recordsBefore.some(isPersonal)).toBe(true);
    expect(state.recordsAfter.filter(isPersonal)).toEqual([]);
  });

  test('no document, document id, Auth user or file key has their uid', () => {
    expect(state.recordsAfter.filter((record) => record.includes(state.users[userKey].id))).toEqual([]);
  });

  test('booking and payment amounts are unchanged', async () => {
    expect(await listFieldValues(state.backend, 'bookings', 'totalEgp')).toEqual([3000, 3000, 3000]);
    expect(await listFieldValues(state.backend, 'payments', 'amountEgp')).toEqual([600, 600, 600]);
  });

  test('the review keeps its stars', async () => {
    expect(await listFieldValues(state.backend, 'reviews', 'stars')).toEqual([4]);
  });

  test('every remaining notice renders completely', async () => {
    const notices = await state.backend.listDocuments('notices');

    const texts = notices.map((notice) => JSON.stringify(renderNotice({ notice, locale: 'en' })));
    expect(texts).not.toEqual([]);
    expect(texts.filter((text) => /null|undefined|%\{/.test(text))).toEqual([]);
  });
}

describe('after a rider with a full history is deleted', () => {
  const state = setUpDeletion('rider');
  describeErasure(state, 'rider');

  test('the provider keeps the bookings, threads and own messages', async () => {
    const { backend, users } = state;

    expect(await backend.listDocuments('bookings', { providerId: users.provider.id })).toHaveLength(3);
    expect(await listFieldValues(backend, 'chatThreads', 'offerTitle')).toEqual(['First flights', 'First flights']);
    expect(await listFieldValues(backend, 'messages', 'text')).toEqual(['My van is red.']);
  });

  test('the provider keeps the rating', async () => {
    expect(await state.backend.listDocuments('providers')).toMatchObject([{ ratingAvg: 4, ratingCount: 1 }]);
  });
});

describe('after a provider with a full history is deleted', () => {
  const state = setUpDeletion('provider');
  describeErasure(state, 'provider');

  test('the rider keeps the bookings, threads and own messages', async () => {
    const { backend, users } = state;

    expect(await backend.listDocuments('bookings', { riderId: users.rider.id })).toHaveLength(3);
    expect(await backend.listDocuments('chatThreads', { userId: users.rider.id })).toHaveLength(2);
    expect(await listFieldValues(backend, 'messages', 'text')).toEqual(['I am in room 214.']);
  });

  test("only the other two users' photos remain in the media store", () => {
    expect(state.backend.mediaStore.listKeys()).toHaveLength(2);
  });
});

describe('after a verifier with a full history is deleted', () => {
  const state = setUpDeletion('verifier');
  describeErasure(state, 'verifier');

  test('the audit log keeps their decisions', async () => {
    const actions = await listFieldValues(state.backend, 'auditLog', 'action');

    expect(actions.sort()).toEqual(['document_approved', 'document_rejected', 'report_dismissed']);
  });
});
