import * as SecureStore from 'expo-secure-store';

// iOS can launch the app while the phone is locked. A session is not restored to another device from a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore keys must match `[\w.-]+`, and Firebase Auth's contain `:`, `[` and `]`. */
function encodeKey(key) {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** SecureStore enforces no size limit, so a session of a few kilobytes is one item and each write is atomic. */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
};
