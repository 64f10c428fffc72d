import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createFilePersistence } from './createFilePersistence';

const FILE_NAME = 'offline-cache';
const MAX_ENTRIES_PER_GROUP = 3;
const MAX_DOCUMENTS_PER_ENTRY = 300;
const MAX_UNSENT_MESSAGES = 50;

const EMPTY_CACHE = { session: null, spotCode: null, entries: {}, lastSyncedAt: null, unsentMessages: [] };

function getGroupName(cacheKey) {
  return cacheKey.split('/')[0];
}

/** Keys that share a prefix, such as 'listings/dahab' and 'listings/safaga', form a group that keeps its newest entries. */
function insertEntry(entries, cacheKey, data) {
  const { [cacheKey]: _, ...otherEntries } = entries;
  const groupKeys = Object.keys(otherEntries).filter((key) => getGroupName(key) === getGroupName(cacheKey));
  if (groupKeys.length >= MAX_ENTRIES_PER_GROUP) delete otherEntries[groupKeys[0]];
  return { ...otherEntries, [cacheKey]: Array.isArray(data) ? data.slice(0, MAX_DOCUMENTS_PER_ENTRY) : data };
}

/**
 * The offline cache of one user. `fileStorage` is synchronous, so the store is loaded before its first update, and a
 * file that cannot be parsed leaves it empty.
 */
export function createCacheStore(fileStorage) {
  const createState = (set, get) => ({
    ...EMPTY_CACHE,
    signOutCount: 0,

    setSession(session) {
      const { session: previousSession, signOutCount } = get();
      const hasUserLeft = previousSession && previousSession.uid !== session?.uid;
      // Unlike overwriting the file, deleting it also succeeds on a full disk.
      if (hasUserLeft) fileStorage.removeItem(FILE_NAME);
      set(hasUserLeft ? { ...EMPTY_CACHE, session, signOutCount: signOutCount + 1 } : { session });
    },

    setSpotCode: (spotCode) => set({ spotCode }),

    addUnsentMessage(message) {
      set({ unsentMessages: [message, ...get().unsentMessages].slice(0, MAX_UNSENT_MESSAGES) });
    },

    removeUnsentMessage(messageId) {
      set({ unsentMessages: get().unsentMessages.filter(({ id }) => id !== messageId) });
    },

    /** Ignores a result that was requested by a `uid` who has since signed out. */
    storeEntry({ uid, cacheKey, data, syncedAt }) {
      if (uid !== get().session?.uid) return;
      set({ entries: insertEntry(get().entries, cacheKey, data), lastSyncedAt: syncedAt });
    },
  });

  return createStore(
    persist(createState, {
      name: FILE_NAME,
      version: 1,
      migrate: () => EMPTY_CACHE,
      storage: createFilePersistence(fileStorage),
      partialize: ({ session, spotCode, entries, lastSyncedAt, unsentMessages }) => ({
        session,
        spotCode,
        entries,
        lastSyncedAt,
        unsentMessages,
      }),
    }),
  );
}
