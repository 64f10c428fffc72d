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

describe('a user with 10 tokens', () => {
  let rider;
  beforeEach(async () => {
    rider = await createRider(backend);
    for (let index = 0; index < 10; index += 1) {
      backend.clock.setNow(`2027-03-10T08:0${index}:00Z`);
      await rider.callFunction('registerPushToken', { token: `device-${index}`, platform: 'ios' });
    }
  });

  test('loses the oldest by registering another', async () => {
    await rider.callFunction('registerPushToken', { token, platform: 'ios' });

    expect(await backend.listDocuments('pushTokens')).toHaveLength(10);
    expect(await backend.listDocuments('pushTokens', { token: 'device-0' })).toEqual([]);
  });

  test('loses none by registering one of them again', async () => {
    await rider.callFunction('registerPushToken', { token: 'device-5', platform: 'ios' });

    expect(await backend.listDocuments('pushTokens')).toHaveLength(10);
  });
});
