import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { callDevEndpoint, PROJECT_ID } from '../../../dev/emulators.js';
import { removeListings } from '../../../functions/listings/listingDocuments.js';
import { createDocumentAccess } from '../createDocumentAccess.js';
import { createProvider, createRider } from '../factories.js';
import { createLogin } from './createLogin.js';

/**
 * Returns a backend for the factories whose functions, triggers and fakes are those of the Functions emulator. Tests
 * share its data and clock, so they run serially and use unique ids. No trigger fires under another `projectId`.
 */
export function createEmulatorBackend(projectId = PROJECT_ID) {
  // The Auth emulator signs every client in to PROJECT_ID, whichever project the client names.
  const authApp = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestoreApp = initializeApp({ projectId }, randomUUID());
  const auth = getAuth(authApp);
  const db = getFirestore(firestoreApp);
  // The phone presets define `window`, from which the Admin SDK infers that gRPC is unavailable.
  db.settings({ fallback: false });
  const providerIds = [];

  const backend = {
    ...createDocumentAccess(db),
    auth,
    db,
    paymentGateway: {
      settlePayment: (paymentRef, status) => callDevEndpoint('settleFakePayment', { paymentRef, status }),
    },

    async createRider(overrides) {
      const rider = await createRider(backend, overrides);
      return { ...rider, ...(await createLogin(auth, { uid: rider.id, role: 'rider' })) };
    },

    async createProvider(overrides) {
      const provider = await createProvider(backend, overrides);
      providerIds.push(provider.id);
      return { ...provider, ...(await createLogin(auth, { uid: provider.id, role: 'pro' })) };
    },

    async runJobsAt(now) {
      await callDevEndpoint('setClock', { now });
      await callDevEndpoint('runScheduledJobs').finally(() => callDevEndpoint('setClock', { now: null }));
    },

    /** The providers stay, because the emulator fails a write that revokes the access of a closed stream's listener. */
    async removeCreatedListings() {
      const batch = db.batch();
      for (const providerId of providerIds.splice(0)) {
        removeListings(backend, batch, await backend.listDocuments('listings', { providerId }));
      }
      await batch.commit();
    },

    async close() {
      await db.terminate();
      await Promise.all([authApp, firestoreApp].map(deleteApp));
    },
  };

  return backend;
}
