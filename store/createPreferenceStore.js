import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createFilePersistence } from './createFilePersistence';

/** Settings of the device, which outlast a sign-out. A null `locale` follows the device's language. */
export function createPreferenceStore(fileStorage) {
  const createState = (set) => ({
    locale: null,
    appearance: 'system',
    hasSkippedWelcome: false,
    setPreferences: (preferences) => set(preferences),
  });
  return createStore(
    persist(createState, { name: 'preferences', version: 1, storage: createFilePersistence(fileStorage) }),
  );
}
