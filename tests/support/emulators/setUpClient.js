import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork, setLogLevel, terminate, waitForPendingWrites } from 'firebase/firestore';

import { createEmulatorServices } from '../../../dev/app/createEmulatorServices';
import { LOOPBACK_HOST } from '../../../dev/emulators';
import { createFakeDevice } from '../createFakeDevice';

// Firestore logs the refusals and connection failures that these tests cause on purpose.
setLogLevel('silent');

// The Firestore emulator can drop a write that commits while a gRPC listener starts, or corrupt that listener's stream.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// Firebase Auth does not clear its timeout after a failed request, which would delay Jest's exit.
const setReferencedTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...args) => setReferencedTimeout(...args).unref();

/**
 * Returns a client whose `startServices` creates the app's services for the emulators. It replaces the previous
 * Firebase app, as a restart does. The session outlasts that, because Firebase apps share one `inMemoryPersistence`.
 */
export function setUpClient() {
  let firebase = null;

  async function stopFirebase() {
    if (!firebase) return;
    // A write that `terminate` abandons would time out during a later test.
    await waitForPendingWrites(firebase.db);
    await terminate(firebase.db);
    await deleteApp(firebase.app);
    firebase = null;
  }

  async function startServices(options) {
    await stopFirebase();
    const instance = createEmulatorServices({
      host: LOOPBACK_HOST,
      device: createFakeDevice(),
      persistence: inMemoryPersistence,
      ...options,
    });
    firebase = instance.firebase;
    return instance.services;
  }

  async function runWhileDisconnected(runSteps) {
    await disableNetwork(firebase.db);
    await runSteps();
    await enableNetwork(firebase.db);
  }

  afterEach(async () => {
    if (!firebase) return;
    await waitForPendingWrites(firebase.db);
    await signOut(firebase.auth);
    await stopFirebase();
  });

  return { startServices, runWhileDisconnected };
}
