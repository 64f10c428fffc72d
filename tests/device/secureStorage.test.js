import { secureStorage } from '../../services/device/secureStorage';

// Only the native module is replaced, so the library's own key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

const SESSION_KEY = 'firebase:authUser:api-key:[DEFAULT]';

test("secureStorage stores a value under Firebase Auth's key", async () => {
  await secureStorage.setItem(SESSION_KEY, '{"uid":"rider"}');

  expect(await secureStorage.getItem(SESSION_KEY)).toBe('{"uid":"rider"}');
});

test('secureStorage returns null for a removed value', async () => {
  await secureStorage.setItem(SESSION_KEY, '{"uid":"rider"}');

  await secureStorage.removeItem(SESSION_KEY);

  expect(await secureStorage.getItem(SESSION_KEY)).toBeNull();
});

test.each(['a[b', 'a_3a_b'])('the key "%s" does not collide with "a:b"', async (otherKey) => {
  await secureStorage.setItem('a:b', 'value');

  expect(await secureStorage.getItem(otherKey)).toBeNull();
});
