import { createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();
const token = 'device:abc/def+123';

async function createRegisteredRider() {
  const rider = await createRider(backend);
  await rider.callFunction('registerPushToken', { token, platform: 'android' });
  return rider;
}

test('registerPushToken stores a token that contains a slash', async () => {
  const rider = await createRegisteredRider();

  expect(await backend.listDocuments('pushTokens')).toMatchObject([{ userId: rider.id, token, platform: 'android' }]);
});

test('a user can register several devices', async () => {
  const rider = await createRegisteredRider();

  await rider.callFunction('registerPushToken', { token: 'second-device', platform: 'ios' });

  expect(await backend.listDocuments('pushTokens', { userId: rider.id })).toHaveLength(2);
});

test("registering a token replaces the device's previous user", async () => {
  await createRegisteredRider();

  const secondRider = await createRegisteredRider();

  expect(await backend.listDocuments('pushTokens')).toMatchObject([{ userId: secondRider.id }]);
});

test("unregisterPushToken deletes the caller's token", async () => {
  const rider = await createRegisteredRider();

  await rider.callFunction('unregisterPushToken', { token });

  expect(await backend.listDocuments('pushTokens')).toEqual([]);
});

test("unregisterPushToken keeps another user's token", async () => {
  const owner = await createRegisteredRider();
  const otherRider = await createRider(backend);

  await otherRider.callFunction('unregisterPushToken', { token });

  expect(await backend.listDocuments('pushTokens')).toMatchObject([{ userId: owner.id }]);
});
