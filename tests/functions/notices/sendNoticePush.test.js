import { addNotice } from '../../../functions/notices/addNotice.js';
import { NOW } from '../../support/builders.js';
import { createTriggerEvent } from '../../support/createTriggerEvent.js';
import { createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

async function createRefundNotice(riderOverrides) {
  const rider = await createRider(backend, riderOverrides);
  const batch = backend.db.batch();
  const links = { bookingId: 'booking-1', providerId: 'pro-1', offerId: 'offer-1' };
  addNotice(backend, batch, { userId: rider.id, kind: 'refund_issued', values: { refundEgp: 1200 }, ...links });
  await batch.commit();

  const [notice] = await backend.listDocuments('notices');
  const event = await createTriggerEvent(backend, `notices/${notice.id}`);
  return { rider, notice, deliverTrigger: () => backend.functions.sendNoticePush.run(event) };
}

test('a notice is pushed with its text and the ids that open its screen', async () => {
  const { rider, notice, deliverTrigger } = await createRefundNotice();

  await deliverTrigger();

  expect(backend.pushService.listPushes()).toEqual([
    {
      userId: rider.id,
      title: 'Refund issued',
      body: 'EGP\u00a01,200 is on its way back to your card or wallet.',
      data: {
        kind: 'refund_issued',
        noticeId: notice.id,
        bookingId: 'booking-1',
        providerId: 'pro-1',
        offerId: 'offer-1',
      },
    },
  ]);
});

test("a push uses the recipient's locale", async () => {
  const { deliverTrigger } = await createRefundNotice({ locale: 'de' });

  await deliverTrigger();

  expect(backend.pushService.listPushes()[0].body).toContain('1.200\u00a0EGP');
});

test('a trigger delivered twice pushes once', async () => {
  const { deliverTrigger } = await createRefundNotice();

  await deliverTrigger();
  await deliverTrigger();

  expect(backend.pushService.listPushes()).toHaveLength(1);
});

test('a push failure does not fail the trigger', async () => {
  const { deliverTrigger } = await createRefundNotice();
  backend.faultInjector.setFault({ operation: 'send', failureCount: 1 });

  await expect(deliverTrigger()).resolves.toBeUndefined();
});

test('a push whose reply was lost is not repeated', async () => {
  const { deliverTrigger } = await createRefundNotice();
  backend.faultInjector.setFault({ operation: 'send', failureCount: 1, isReplyLost: true });

  await deliverTrigger();
  await deliverTrigger();

  expect(backend.pushService.listPushes()).toHaveLength(1);
});

test('a user who has requested deletion gets no push', async () => {
  const { deliverTrigger } = await createRefundNotice({ deletionRequestedAt: NOW });

  await deliverTrigger();

  expect(backend.pushService.listPushes()).toEqual([]);
});

test('a late trigger does not restore a deleted notice', async () => {
  const { notice, deliverTrigger } = await createRefundNotice();
  await backend.db.doc(`notices/${notice.id}`).delete();

  await deliverTrigger();

  expect(await backend.listDocuments('notices')).toEqual([]);
});
