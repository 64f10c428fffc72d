import { storeMedia } from '../../../functions/media/storeMedia.js';
import { requestHold } from '../../support/bookingFactories.js';
import { dumpDatabase } from '../../support/dumpDatabase.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createOpenSlot, createProvider, createRider, createVerifier } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { JPEG_BYTES } from '../media/sampleFiles.js';
import { createApplicant } from '../verification/verificationSupport.js';

const backend = setUpBackend();
const REPORT = { targetType: 'provider', category: 'other', details: 'Not a coach.' };

/** Deletes `caller` after `startCall()` is authorized and before its first transaction. */
async function expectRefusalAfterDeletion(caller, startCall) {
  jest.spyOn(backend.db, 'runTransaction').mockImplementationOnce(async (runAttempt) => {
    await caller.callFunction('requestDeletion');
    await backend.runJob('processDeletions');
    return backend.db.runTransaction(runAttempt);
  });

  await expectRefusal(startCall(), 'account_deleted');
  expect(JSON.stringify(await dumpDatabase(backend))).not.toContain(caller.id);
}

describe('a call that is in flight while its caller is deleted stores nothing', () => {
  test.each([
    ['registerPushToken', createRider, () => ({ token: 'token-1', platform: 'ios' })],
    ['createReport', createRider, (providerId) => ({ ...REPORT, targetId: providerId })],
    ['scanCheckIn', createProvider, () => ({ requestId: 'request-1', checkInCode: 'K7M4QX' })],
    ['setTick', createVerifier, (providerId) => ({ providerId, ticked: false })],
    ['rejectProvider', createVerifier, (providerId) => ({ providerId, reason: 'Forged certificate.' })],
  ])('%s', async (name, createCaller, buildInput) => {
    const provider = await createProvider(backend, { ticked: true });
    const caller = await createCaller(backend);

    await expectRefusalAfterDeletion(caller, () => caller.callFunction(name, buildInput(provider.id)));
  });

  test('createHold', async () => {
    const { offer, slot } = await createOpenSlot(backend);
    const rider = await createRider(backend);

    await expectRefusalAfterDeletion(rider, () => requestHold({ rider, offer, slot }));
  });

  test('reviewDocument', async () => {
    const applicant = await createApplicant(backend, ['certificate', 'id']);
    await applicant.callFunction('submitVerification');
    const verifier = await createVerifier(backend);
    const input = { documentId: applicant.documentIds.id, decision: 'approved' };

    await expectRefusalAfterDeletion(verifier, () => verifier.callFunction('reviewDocument', input));
  });

  test('resolveReport', async () => {
    const provider = await createProvider(backend);
    const rider = await createRider(backend);
    const { reportId } = await rider.callFunction('createReport', { ...REPORT, targetId: provider.id });
    const verifier = await createVerifier(backend);
    const input = { reportId, resolution: 'dismiss' };

    await expectRefusalAfterDeletion(verifier, () => verifier.callFunction('resolveReport', input));
  });

  test('uploadMedia', async () => {
    const rider = await createRider(backend);
    const upload = { kind: 'photo', bytes: JPEG_BYTES };

    await expectRefusalAfterDeletion(rider, () => storeMedia(backend, upload, { uid: rider.id, role: 'rider' }));
  });
});
