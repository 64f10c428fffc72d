import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';

import { buildUser } from '../../support/builders.js';
import { createClient } from './createClient.js';
import { DOCUMENTS } from './documents.js';

export const RULES_SOURCE = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');

const USERS = {
  rider: buildUser({ id: 'rider-1', role: 'rider' }),
  otherRider: buildUser({ id: 'rider-2', role: 'rider' }),
  pro: buildUser({ id: 'pro-1', role: 'pro' }),
  otherPro: buildUser({ id: 'pro-2', role: 'pro' }),
  verifier: buildUser({ id: 'verifier-1', role: 'verifier' }),
};

/**
 * Returns an object that holds a client for a guest and for each of USERS, and `server`, which bypasses the rules. Each
 * test starts with only USERS and the provider and booking of DOCUMENTS, in a project of the test file's own.
 */
export function setUpRules() {
  const projectId = `demo-${randomUUID()}`;
  const adminApp = initializeApp({ projectId }, projectId);
  const db = getFirestore(adminApp);
  let environment;

  const server = {
    set: (collectionName, { id, ...fields }) => db.collection(collectionName).doc(id).set(fields),
    update: (documentPath, fields) => db.doc(documentPath).update(fields),
    delete: (documentPath) => db.doc(documentPath).delete(),
  };
  const clients = {
    server,
    signIn: (uid, claims) => createClient(environment.authenticatedContext(uid, claims).firestore()),
  };

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules: RULES_SOURCE } });
    clients.guest = createClient(environment.unauthenticatedContext().firestore());
    for (const [name, { id, role }] of Object.entries(USERS)) clients[name] = clients.signIn(id, { role });
  });

  beforeEach(async () => {
    const batch = db.batch();
    const addDocument = (collectionName, { id, ...fields }) => batch.set(db.collection(collectionName).doc(id), fields);
    for (const user of Object.values(USERS)) addDocument('users', user);
    addDocument('providers', DOCUMENTS.providers);
    addDocument('bookings', DOCUMENTS.bookings);
    await batch.commit();
  });

  afterEach(() => environment.clearFirestore());

  afterAll(async () => {
    await environment.cleanup();
    await db.terminate();
    await deleteApp(adminApp);
  });

  return clients;
}
