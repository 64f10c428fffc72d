import { deleteField } from 'firebase/firestore';

import { LANGUAGES, PROVIDER_TYPES } from '../../functions/domain/catalog.js';
import {
  INSTRUCTOR_COUNT_RANGE,
  MAX_BLOCKED_USERS,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from '../../functions/domain/limits.js';
import { createTextSchema } from '../../functions/domain/schemas/fields.js';
import { SPOT_CODES } from '../../functions/domain/spots.js';
import { buildUser, NOW } from '../support/builders.js';
import { listEnumCases, listIntegerCases, listSubsetCases, listTextCases } from './support/fieldCases.js';
import { setUpRules } from './support/setUpRules.js';

const clients = setUpRules();

function listUserIds(userCount) {
  return Array.from({ length: userCount }, (_, index) => `user-${index}`.padEnd(28, 'x'));
}

describe('users', () => {
  test.each([
    ...listTextCases('name', { maxLength: MAX_NAME_LENGTH, isRequired: true }),
    ['name', 'a field deletion', 'denied', deleteField()],
    ...listEnumCases('locale', LANGUAGES),
    ['blockedUserIds', `${MAX_BLOCKED_USERS} ids`, 'allowed', listUserIds(MAX_BLOCKED_USERS)],
    ['blockedUserIds', `${MAX_BLOCKED_USERS + 1} ids`, 'denied', listUserIds(MAX_BLOCKED_USERS + 1)],
    ['blockedUserIds', 'an id of 129 characters', 'denied', ['a'.repeat(129)]],
    ['blockedUserIds', 'a path', 'denied', ['a/b']],
    ['blockedUserIds', 'a list of maps', 'denied', [{ id: 'pro-1' }]],
    ['blockedUserIds', 'a string', 'denied', 'pro-1'],
    ['role', 'verifier', 'denied', 'verifier'],
  ])('updating %s with %s is %s', async (field, _, expected, value) => {
    expect(await clients.rider.update('users/rider-1', { [field]: value })).toBe(expected);
  });

  test.each([
    ['Arabic letters', 'س'],
    ['Arabic letters with vowel marks', 'سَ'],
    ['three-byte characters', '風'],
    ['emoji', '🪁'],
    ['joined emoji', '🏄‍♀️'],
  ])('the longest name of %s that the form accepts is allowed', async (_, character) => {
    const name = createTextSchema(MAX_NAME_LENGTH).validateSync(character.repeat(MAX_NAME_LENGTH / character.length));

    expect(await clients.rider.update('users/rider-1', { name })).toBe('allowed');
  });

  test('a valid change does not carry a server-owned field with it', async () => {
    expect(await clients.rider.update('users/rider-1', { name: 'Lena', role: 'pro' })).toBe('denied');
  });

  test('a subcollection of the own document is not writable', async () => {
    expect(await clients.rider.set('users/rider-1/notes', { id: 'note-1', text: 'a' })).toBe('denied');
  });

  test('the role field grants nothing without the claim', async () => {
    expect(await clients.signIn('verifier-1', {}).list('reports')).toBe('denied');
  });
});

describe('a signed-in user who has not registered', () => {
  test('gets their own missing user document', async () => {
    expect(await clients.signIn('new-user', {}).get('users/new-user')).toBe('allowed');
  });

  test('cannot create it', async () => {
    expect(await clients.signIn('new-user', {}).set('users', buildUser({ id: 'new-user' }))).toBe('denied');
  });

  test('gets a verified provider', async () => {
    expect(await clients.signIn('new-user', {}).get('providers/pro-1')).toBe('allowed');
  });
});

describe('a new provider with an empty profile', () => {
  beforeEach(() =>
    clients.server.update('providers/pro-1', { verificationStatus: 'none', bio: '', spots: [], languages: [] }),
  );

  test.each([
    ...listEnumCases('type', PROVIDER_TYPES),
    ...listTextCases('displayName', { maxLength: MAX_NAME_LENGTH, isRequired: true }),
    ...listTextCases('bio', { maxLength: MAX_LONG_TEXT_LENGTH, isRequired: false }),
    ...listSubsetCases('spots', SPOT_CODES, { isRequired: false }),
    ...listSubsetCases('languages', LANGUAGES, { isRequired: false }),
    ...listIntegerCases('instructorCount', INSTRUCTOR_COUNT_RANGE),
    ['verificationStatus', 'verified', 'denied', 'verified'],
    ['reviewRequestedAt', 'an instant', 'denied', NOW],
    ['certificate.expiresOn', 'a later date', 'denied', '2099-01-01'],
  ])('updating %s with %s is %s', async (field, _, expected, value) => {
    expect(await clients.pro.update('providers/pro-1', { [field]: value })).toBe(expected);
  });
});

describe.each(['pending', 'verified', 'rejected'])('a provider who has submitted and is %s', (verificationStatus) => {
  beforeEach(() => clients.server.update('providers/pro-1', { verificationStatus }));

  test('cannot change type', async () => {
    expect(await clients.pro.update('providers/pro-1', { type: 'school' })).toBe('denied');
  });

  test('saves a profile that repeats the type', async () => {
    expect(await clients.pro.update('providers/pro-1', { type: 'instructor', bio: 'Ten seasons.' })).toBe('allowed');
  });
});

describe.each(['none', 'pending', 'rejected'])('a provider with verificationStatus %s', (verificationStatus) => {
  beforeEach(() => clients.server.update('providers/pro-1', { verificationStatus }));

  test.each([
    ['guest', 'denied'],
    ['rider', 'denied'],
    ['otherPro', 'denied'],
    ['pro', 'allowed'],
    ['verifier', 'allowed'],
  ])('a get by %s is %s', async (clientName, expected) => {
    expect(await clients[clientName].get('providers/pro-1')).toBe(expected);
  });
});

test.each([
  ['guest', 'denied'],
  ['pro', 'denied'],
  ['verifier', 'allowed'],
])('a list of providers of every status by %s is %s', async (clientName, expected) => {
  expect(await clients[clientName].list('providers')).toBe(expected);
});
