import { randomUUID } from 'node:crypto';

const MESSAGE_DATA = { kind: 'message', bookingId: 'booking-1' };

/**
 * Declares the tests that every PushService adapter must pass. `createAdapter` returns `{ pushService, registerDevice }`.
 * `registerDevice(userId)` gives the user a device in the vendor's sandbox, and returns a function that lists the
 * `{ title, body, data }` of each push that the device has received.
 */
export function describePushServiceContract(createAdapter) {
  let pushService, userId, listReceivedPushes;

  beforeEach(async () => {
    const adapter = await createAdapter();
    pushService = adapter.pushService;
    userId = randomUUID();
    listReceivedPushes = await adapter.registerDevice(userId);
  });

  test("send delivers the title, body and data to the user's device once", async () => {
    await pushService.send(userId, 'Salma H.', 'See you at ten.', MESSAGE_DATA);

    expect(await listReceivedPushes()).toMatchObject([
      { title: 'Salma H.', body: 'See you at ten.', data: MESSAGE_DATA },
    ]);
  });

  test("send delivers nothing to another user's device", async () => {
    await pushService.send(randomUUID(), 'Salma H.', 'See you at ten.', MESSAGE_DATA);

    expect(await listReceivedPushes()).toEqual([]);
  });

  test('send resolves for a user who has no device', async () => {
    await expect(pushService.send(randomUUID(), 'Salma H.', 'See you at ten.', MESSAGE_DATA)).resolves.toBeUndefined();
  });

  test('send keeps any script, emoji and markup as text', async () => {
    const body = 'أراك غدًا 🪁 <b>"10:00"</b> & %{name}';

    await pushService.send(userId, 'سلمى', body, MESSAGE_DATA);

    expect(await listReceivedPushes()).toMatchObject([{ title: 'سلمى', body }]);
  });

  test('send accepts data with null values, which it may omit', async () => {
    await pushService.send(userId, 'You are verified', 'Welcome.', { kind: 'verification_approved', bookingId: null });

    const [{ data }] = await listReceivedPushes();
    expect({ bookingId: null, ...data }).toEqual({ kind: 'verification_approved', bookingId: null });
  });
}
