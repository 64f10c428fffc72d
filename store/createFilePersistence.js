import { createJSONStorage } from 'zustand/middleware';

const DATE_CODEC = {
  replacer(key, value) {
    return this[key] instanceof Date ? { $date: value } : value;
  },
  reviver: (_, value) => (value?.$date ? new Date(value.$date) : value),
};

/** Returns zustand's `storage` for JSON files that may contain Dates. */
export function createFilePersistence(fileStorage) {
  function setItem(name, text) {
    try {
      fileStorage.setItem(name, text);
    } catch {
      // A full disk must not crash the app. The state stays in memory, and its next update writes the whole file.
    }
  }

  return createJSONStorage(() => ({ ...fileStorage, setItem }), DATE_CODEC);
}
