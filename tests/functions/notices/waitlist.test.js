import { endAwayPeriod } from '../../../functions/notices/endAwayPeriod.js';
import { NOW } from '../../support/builders.js';
import { createProvider, createVerifier } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { approveDocument, createPendingApplicant } from '../verification/verificationSupport.js';

const backend = setUpBackend();
const AWAY_PERIOD = { awayFrom: '2027-03-01', awayUntil: '2027-03-20' };
const LAST_AWAY_SECOND = new Date('2027-03-20T21:59:59Z');
const RETURN_TIME = new Date('2027-03-20T22:00:00Z');

async function joinWaitlist(providerId, riderCount) {
  const batch = backend.db.batch();
  for (let index = 1; index <= riderCount; index += 1) {
    const entry = { providerId, riderId: `rider-${index}`, createdAt: NOW, notifiedAt: null };
    batch.set(backend.db.doc(`waitlist/${providerId}_${entry.riderId}`), entry);
  }
  await batch.commit();
}

async function createAwayProvider({ riderCount = 1 } = {}) {
  const provider = await createProvider(backend, AWAY_PERIOD);
  await joinWaitlist(provider.id, riderCount);
  return provider;
}

function runJobAt(instant) {
  backend.clock.setNow(instant);
  return backend.runJob('notifyWaitlist');
}

/** Runs `interfere` just before the transaction with the 1-based number `transactionNumber`. */
function interceptTransaction(transactionNumber, interfere) {
  const runTransaction = backend.db.runTransaction.bind(backend.db);
  const spy = jest.spyOn(backend.db, 'runTransaction').mockImplementation(async (updateFunction) => {
    if (spy.mock.calls.length === transactionNumber) await interfere();
    return runTransaction(updateFunction);
  });
}

async function countNotices() {
  const notices = await backend.listDocuments('notices');
  return { noticeCount: notices.length, recipientCount: new Set(notices.map(({ userId }) => userId)).size };
}

test('endAwayPeriod gives a waiting rider a notice that links to the provider', async () => {
  const provider = await createAwayProvider();

  await endAwayPeriod(backend, provider.id);

  expect(await backend.listDocuments('notices')).toMatchObject([
    {
      userId: 'rider-1',
      kind: 'provider_returned',
      providerId: provider.id,
      translationParams: { providerName: 'Salma H.' },
    },
  ]);
});

test("endAwayPeriod sets notifiedAt on that provider's entries only", async () => {
  const provider = await createAwayProvider();
  await createAwayProvider();

  await endAwayPeriod(backend, provider.id);

  expect(await backend.listDocuments('waitlist', { notifiedAt: NOW })).toMatchObject([{ providerId: provider.id }]);
});

test('notifyWaitlist keeps the away period through the last second of awayUntil in Cairo', async () => {
  const provider = await createAwayProvider();

  await runJobAt(LAST_AWAY_SECOND);

  expect(await backend.readDocument(`providers/${provider.id}`)).toMatchObject(AWAY_PERIOD);
  expect(await backend.listDocuments('notices')).toEqual([]);
});

test('notifyWaitlist ends the away period at the next midnight in Cairo', async () => {
  const provider = await createAwayProvider();

  await runJobAt(RETURN_TIME);

  expect(await backend.readDocument(`providers/${provider.id}`)).toMatchObject({ awayFrom: null, awayUntil: null });
  expect(await backend.listDocuments('notices')).toHaveLength(1);
});

test('notifyWaitlist keeps an away period that was extended while it ran', async () => {
  const provider = await createAwayProvider();
  interceptTransaction(1, () => backend.db.doc(`providers/${provider.id}`).update({ awayUntil: '2027-04-01' }));

  await runJobAt(RETURN_TIME);

  expect(await backend.readDocument(`providers/${provider.id}`)).toMatchObject({ awayUntil: '2027-04-01' });
});

test('a finished waiting list leaves no task for later runs', async () => {
  await createAwayProvider();

  await runJobAt(RETURN_TIME);

  expect(await backend.listDocuments('waitlistTasks')).toEqual([]);
});

test('only a rider who joins again is notified of a later return', async () => {
  const provider = await createAwayProvider({ riderCount: 2 });
  await endAwayPeriod(backend, provider.id);
  await joinWaitlist(provider.id, 1);

  await endAwayPeriod(backend, provider.id);

  expect(await countNotices()).toEqual({ noticeCount: 3, recipientCount: 2 });
});

test('the return of a rejected provider notifies nobody', async () => {
  const provider = await createProvider(backend, { ...AWAY_PERIOD, verificationStatus: 'rejected' });
  await joinWaitlist(provider.id, 1);

  await runJobAt(RETURN_TIME);

  expect(await backend.listDocuments('notices')).toEqual([]);
});

test('riders who are still waiting are notified once the provider is verified', async () => {
  const provider = await createPendingApplicant(backend);
  await joinWaitlist(provider.id, 1);
  const verifier = await createVerifier(backend);

  for (const documentId of Object.values(provider.documentIds)) await approveDocument(verifier, documentId);

  expect(await backend.listDocuments('notices', { userId: 'rider-1' })).toMatchObject([{ kind: 'provider_returned' }]);
});

test('concurrent runs notify each rider once', async () => {
  await createAwayProvider({ riderCount: 5 });

  await Promise.all([runJobAt(RETURN_TIME), runJobAt(RETURN_TIME)]);

  expect(await countNotices()).toEqual({ noticeCount: 5, recipientCount: 5 });
});

test('1,200 waiting riders get exactly 1,200 notices', async () => {
  await createAwayProvider({ riderCount: 1200 });

  await runJobAt(RETURN_TIME);

  expect(await countNotices()).toEqual({ noticeCount: 1200, recipientCount: 1200 });
});

test('1,200 waiting riders get exactly 1,200 notices when the job is interrupted and run again', async () => {
  await createAwayProvider({ riderCount: 1200 });
  interceptTransaction(4, () => Promise.reject(new Error('the instance was stopped')));
  expect(await runJobAt(RETURN_TIME)).toEqual({ failureCount: 1 });

  await runJobAt(RETURN_TIME);

  expect(await countNotices()).toEqual({ noticeCount: 1200, recipientCount: 1200 });
});
