import { createCacheStore } from '../../store/createCacheStore';
import { createPreferenceStore } from '../../store/createPreferenceStore';
import { createMemoryStorage } from '../support/createFakeDevice';

const SESSION = { uid: 'rider-1', email: 'lena@example.com', role: 'rider', suggestedName: null };
const OTHER_SESSION = { uid: 'rider-2', email: 'omar@example.com', role: 'rider', suggestedName: null };
const SYNCED_AT = new Date('2027-03-10T08:00:00Z');
const EMPTY_CACHE = { session: null, spotCode: null, entries: {}, lastSyncedAt: null };

// Installed apps hold files in this format. A new version needs a migration, not an edit of these fixtures.
const VERSION_1_CACHE_FILE = `{"state":{
  "session":{"uid":"rider-1","email":"lena@example.com","role":"rider","suggestedName":null},
  "spotCode":"dahab",
  "entries":{"currentBookings":[{"id":"booking-1","start":{"$date":"2027-03-16T08:00:00.000Z"}}]},
  "lastSyncedAt":{"$date":"2027-03-10T08:00:00.000Z"}},"version":1}`;
const VERSION_1_PREFERENCE_FILE = '{"state":{"locale":"ar","appearance":"dark","hasSkippedWelcome":true},"version":1}';

let fileStorage;

beforeEach(() => {
  fileStorage = createMemoryStorage();
});

function createSignedInStore() {
  const store = createCacheStore(fileStorage);
  store.getState().setSession(SESSION);
  return store;
}

function storeEntry(store, cacheKey, data) {
  store.getState().storeEntry({ uid: 'rider-1', cacheKey, data, syncedAt: SYNCED_AT });
}

/** Returns the cache that the next launch would start from. */
function loadCache() {
  const { session, spotCode, entries, lastSyncedAt } = createCacheStore(fileStorage).getState();
  return { session, spotCode, entries, lastSyncedAt };
}

function failFileWrites() {
  fileStorage.setItem = () => {
    throw new Error('ENOSPC: no space left on device');
  };
}

describe('the cache file', () => {
  test('opens in the version 1 format', () => {
    fileStorage.setItem('offline-cache', VERSION_1_CACHE_FILE);

    expect(loadCache()).toEqual({
      session: SESSION,
      spotCode: 'dahab',
      entries: { currentBookings: [{ id: 'booking-1', start: new Date('2027-03-16T08:00:00Z') }] },
      lastSyncedAt: SYNCED_AT,
    });
  });

  test('restores Dates as Dates, and text that looks like one as text', () => {
    const message = { sentAt: new Date('2027-03-16T08:00:00.123Z'), text: '2027-03-16T08:00:00.000Z', readAt: null };

    storeEntry(createSignedInStore(), 'messages/booking-1', [message]);

    expect(loadCache().entries).toEqual({ 'messages/booking-1': [message] });
  });

  test('loses nothing to an update right after the store is created', () => {
    fileStorage.setItem('offline-cache', VERSION_1_CACHE_FILE);

    storeEntry(createCacheStore(fileStorage), 'user', { id: 'rider-1' });

    expect(Object.keys(loadCache().entries)).toEqual(['currentBookings', 'user']);
  });

  describe.each([
    ['is truncated', VERSION_1_CACHE_FILE.slice(0, 120)],
    ['is empty', ''],
    ['has an unknown version', VERSION_1_CACHE_FILE.replace('"version":1', '"version":99')],
  ])('that %s', (_, text) => {
    beforeEach(() => fileStorage.setItem('offline-cache', text));

    test('gives a clean start', () => {
      expect(loadCache()).toEqual(EMPTY_CACHE);
    });

    test('is replaced by the next update', () => {
      createSignedInStore();

      expect(loadCache()).toEqual({ ...EMPTY_CACHE, session: SESSION });
    });
  });

  describe('on a full disk', () => {
    beforeEach(() => {
      fileStorage.setItem('offline-cache', VERSION_1_CACHE_FILE);
      failFileWrites();
    });

    test('stays as it was while the store updates in memory', () => {
      const store = createCacheStore(fileStorage);

      storeEntry(store, 'user', { id: 'rider-1' });

      expect(store.getState().entries.user).toEqual({ id: 'rider-1' });
      expect(fileStorage.getItem('offline-cache')).toBe(VERSION_1_CACHE_FILE);
    });

    test('is still erased by a sign-out', () => {
      createCacheStore(fileStorage).getState().setSession(null);

      expect(loadCache()).toEqual(EMPTY_CACHE);
    });
  });
});

describe("a user's cache", () => {
  beforeEach(() => fileStorage.setItem('offline-cache', VERSION_1_CACHE_FILE));

  test.each([
    ['a sign-out', null],
    ["another user's session", OTHER_SESSION],
  ])('is erased by %s', (_, session) => {
    const store = createCacheStore(fileStorage);

    store.getState().setSession(session);

    expect(loadCache()).toEqual({ ...EMPTY_CACHE, session });
    expect(store.getState().signOutCount).toBe(1);
  });

  test.each([
    ['a sign-out', null],
    ["another user's sign-in", OTHER_SESSION],
  ])('drops a result that arrives after %s', (_, session) => {
    const store = createCacheStore(fileStorage);
    store.getState().setSession(session);

    storeEntry(store, 'currentBookings', [{ id: 'booking-1' }]);

    expect(store.getState().entries).toEqual({});
  });

  test('is kept when their session is reported again', () => {
    const { entries, signOutCount } = createSignedInStore().getState();

    expect(entries.currentBookings).toHaveLength(1);
    expect(signOutCount).toBe(0);
  });
});

test("a guest's spot and listings are kept when they sign in", () => {
  const cache = createCacheStore(fileStorage).getState();
  cache.setSpotCode('dahab');
  cache.storeEntry({ uid: undefined, cacheKey: 'listings/dahab', data: [{ id: 'listing-1' }], syncedAt: SYNCED_AT });

  cache.setSession(SESSION);

  expect(loadCache()).toMatchObject({ spotCode: 'dahab', entries: { 'listings/dahab': [{ id: 'listing-1' }] } });
});

describe('the cache size', () => {
  test('is bounded to the 3 most recently stored entries of a group', () => {
    const store = createSignedInStore();

    for (const cacheKey of ['user', 'listings/a', 'listings/b', 'listings/c', 'listings/a', 'listings/d']) {
      storeEntry(store, cacheKey, []);
    }

    expect(Object.keys(loadCache().entries)).toEqual(['user', 'listings/c', 'listings/a', 'listings/d']);
  });

  test('is bounded to the first 300 documents of an entry', () => {
    const messages = Array.from({ length: 301 }, (_, index) => ({ id: `message-${index}` }));

    storeEntry(createSignedInStore(), 'messages/booking-1', messages);

    expect(loadCache().entries['messages/booking-1']).toEqual(messages.slice(0, 300));
  });
});

describe('preferences', () => {
  const loadPreferences = () => createPreferenceStore(fileStorage).getState();

  test('follow the device by default', () => {
    expect(loadPreferences()).toMatchObject({ locale: null, appearance: 'system', hasSkippedWelcome: false });
  });

  test('open in the version 1 format', () => {
    fileStorage.setItem('preferences', VERSION_1_PREFERENCE_FILE);

    expect(loadPreferences()).toMatchObject({ locale: 'ar', appearance: 'dark', hasSkippedWelcome: true });
  });

  test('outlast a sign-out and a restart', () => {
    loadPreferences().setPreferences({ locale: 'de' });

    createSignedInStore().getState().setSession(null);

    expect(loadPreferences()).toMatchObject({ locale: 'de', appearance: 'system' });
  });

  test('apply on a full disk', () => {
    const store = createPreferenceStore(fileStorage);
    failFileWrites();

    store.getState().setPreferences({ locale: 'de' });

    expect(store.getState().locale).toBe('de');
  });
});
