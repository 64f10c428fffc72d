import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { collection, connectFirestoreEmulator, getDocsFromServer, getFirestore, query } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulators.js';
import { QUERIES } from '../../services/api/queries/index.js';
import { listRequiredIndexes, listUndeclaredIndexes } from '../support/indexUsage.js';

const QUERY_PARAMS = {
  beforeDate: '2027-03-16',
  bookingId: 'booking-1',
  counterpartId: 'pro-1',
  date: '2027-03-16',
  durationMin: 120,
  fromDate: '2027-03-16',
  providerId: 'pro-1',
  riderId: 'rider-1',
  spotCode: 'dahab',
  status: 'open',
  toDate: '2027-03-31',
  userId: 'rider-1',
  verificationStatus: 'verified',
};

const projectId = `demo-${randomUUID()}`;

beforeAll(async () => {
  const app = initializeApp({ projectId });
  const db = getFirestore(app);
  // The emulator skips the rules for the token 'owner'.
  connectFirestoreEmulator(db, LOOPBACK_HOST, EMULATOR_PORTS.firestore, { mockUserToken: 'owner' });

  const definitions = [
    ...Object.values(QUERIES).map((defineQuery) => defineQuery(QUERY_PARAMS)),
    QUERIES.listReports({ status: 'resolved' }),
  ];
  for (const { collectionName, constraints = [] } of definitions) {
    await getDocsFromServer(query(collection(db, collectionName), ...constraints));
  }
  await deleteApp(app);
});

test('the emulator reports the index of a sorted query', async () => {
  expect(await listRequiredIndexes(projectId)).toContain('messages: bookingId ASCENDING, sentAt DESCENDING');
});

test('firestore.indexes.json covers every query of the app', async () => {
  expect(await listUndeclaredIndexes(projectId)).toEqual([]);
});
