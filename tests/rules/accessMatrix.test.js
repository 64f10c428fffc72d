import { serverTimestamp } from 'firebase/firestore';

import { DOCUMENTS } from './support/documents.js';
import { RULES_SOURCE, setUpRules } from './support/setUpRules.js';

// The allowed operations: Get, List, Create, Update, Delete. The provider is verified and away, and the chat is open.
// prettier-ignore
const ACCESS_MATRIX = [
  // collection    owner's role   guest    other    owner  counterpart verifier
  ['users',              'rider', '-----', '-----', 'G--U-', '-----', '-----'],
  ['providers',          'pro',   'GL---', 'GL---', 'GL-U-', 'GL---', 'GL---'],
  ['documents',          'pro',   '-----', '-----', 'GL---', '-----', 'GL---'],
  ['mediaFiles',         'pro',   '-----', '-----', '-----', '-----', '-----'],
  ['auditLog',           'pro',   '-----', '-----', '-----', '-----', 'GL---'],
  ['pushTokens',         'rider', '-----', '-----', '-----', '-----', '-----'],
  ['rateLimits',         'pro',   '-----', '-----', '-----', '-----', '-----'],
  ['spots',              'pro',   'GL---', 'GL---', 'GL---', 'GL---', 'GL---'],
  ['offers',             'pro',   'GL---', 'GL---', 'GLCU-', 'GL---', 'GL---'],
  ['slots',              'pro',   'GL---', 'GL---', 'GL---', 'GL---', 'GL---'],
  ['listings',           'pro',   'GL---', 'GL---', 'GL---', 'GL---', 'GL---'],
  ['bookings',           'rider', '-----', '-----', 'GL---', 'GL---', '-----'],
  ['checkInCredentials', 'rider', '-----', '-----', 'GL---', '-----', '-----'],
  ['payments',           'rider', '-----', '-----', 'GL---', '-----', '-----'],
  ['refunds',            'rider', '-----', '-----', 'GL---', '-----', '-----'],
  ['rescheduleRequests', 'rider', '-----', '-----', 'GL---', 'GL---', '-----'],
  ['monthlySummaries',   'pro',   '-----', '-----', 'GL---', '-----', '-----'],
  ['reviews',            'rider', 'GL---', 'GL---', 'GL---', 'GL---', 'GL---'],
  ['messages',           'rider', '-----', '-----', 'GLC--', 'GL---', '-----'],
  ['chatThreads',        'rider', '-----', '-----', 'GL-U-', '-----', '-----'],
  ['notices',            'rider', '-----', '-----', 'GL-U-', '-----', '-----'],
  ['waitlist',           'rider', '-----', '-----', 'GLCUD', '-----', '-----'],
  ['waitlistTasks',      'pro',   '-----', '-----', '-----', '-----', '-----'],
  ['reports',            'rider', '-----', '-----', '-----', '-----', 'GL---'],
];

const ACTORS = ['a guest', 'another user', 'the owner', 'the counterpart', 'a verifier'];
const CLIENT_NAMES_BY_OWNER_ROLE = {
  rider: ['guest', 'otherRider', 'rider', 'pro', 'verifier'],
  pro: ['guest', 'otherPro', 'pro', 'rider', 'verifier'],
};

/** Every other field of every collection is server-owned or immutable. */
const CLIENT_FIELDS = {
  users: ['name', 'locale', 'blockedUserIds'],
  providers: ['type', 'displayName', 'bio', 'spots', 'languages', 'instructorCount'],
  offers: [
    'title',
    'description',
    'level',
    'languages',
    'priceEgp',
    'maxRiders',
    'policy',
    'gearIncluded',
    'meetingPoint',
    'active',
  ],
  chatThreads: ['unreadCount'],
  notices: ['read'],
};

/** What a write must change to be valid, so that only the actor's identity can be the cause of a denial. */
const REQUIRED_CHANGES = {
  messages: { sentAt: serverTimestamp() },
  chatThreads: { unreadCount: 0 },
  waitlist: { createdAt: serverTimestamp() },
};

const QUERY_FIELDS = ['userId', 'riderId', 'providerId', 'reporterId', 'bookingId', 'verificationStatus'];

const clients = setUpRules();

async function getAllowedOperations(client, collectionName) {
  const { id, ...storedFields } = DOCUMENTS[collectionName];
  const documentPath = `${collectionName}/${id}`;
  const fields = { ...storedFields, ...REQUIRED_CHANGES[collectionName] };
  const filters = Object.fromEntries(Object.entries(fields).filter(([name]) => QUERY_FIELDS.includes(name)));

  const decisions = {};
  [decisions.G, decisions.L] = await Promise.all([client.get(documentPath), client.list(collectionName, filters)]);
  decisions.U = await client.update(documentPath, fields);
  decisions.D = await client.delete(documentPath);
  await clients.server.delete(documentPath);
  decisions.C = await client.set(collectionName, { id, ...fields });

  return [...'GLCUD'].map((operation) => (decisions[operation] === 'allowed' ? operation : '-')).join('');
}

function getChangedValue(value) {
  if (typeof value === 'boolean') return !value;
  if (typeof value === 'number') return value + 1;
  return value instanceof Date ? new Date(0) : 'changed';
}

async function listUpdatableFields(client, collectionName, fieldNames) {
  const document = DOCUMENTS[collectionName];
  const updatableFields = [];
  for (const name of fieldNames) {
    const decision = await client.update(`${collectionName}/${document.id}`, {
      [name]: getChangedValue(document[name]),
    });
    if (decision === 'allowed') updatableFields.push(name);
  }
  return updatableFields;
}

test('the matrix has a row for every collection that the rules name', () => {
  const collectionNames = [...RULES_SOURCE.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);

  expect(collectionNames).toContain('users');
  expect(ACCESS_MATRIX.map(([name]) => name)).toEqual(expect.arrayContaining(collectionNames));
});

describe.each(ACCESS_MATRIX)('%s', (collectionName, ownerRole, ...expectedOperations) => {
  const clientNames = CLIENT_NAMES_BY_OWNER_ROLE[ownerRole];
  const actorCases = ACTORS.map((actor, index) => [actor, expectedOperations[index], clientNames[index]]);

  beforeEach(() => clients.server.set(collectionName, DOCUMENTS[collectionName]));

  test.each(actorCases)('%s has access %s', async (_, expected, clientName) => {
    expect(await getAllowedOperations(clients[clientName], collectionName)).toBe(expected);
  });

  test('the owner can update no server-owned or unknown field', async () => {
    const { id, ...fields } = DOCUMENTS[collectionName];
    const serverFields = Object.keys(fields).filter((name) => !CLIENT_FIELDS[collectionName]?.includes(name));

    expect(await listUpdatableFields(clients[ownerRole], collectionName, [...serverFields, 'unknown'])).toEqual([]);
  });
});
