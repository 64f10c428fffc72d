import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';

import { SPOT_CODES } from '../../functions/domain/spots';
import { ServiceError } from '../ServiceError';
import { convertFirebaseError } from './convertFirebaseError';

export const FIRST_SNAPSHOT_TIMEOUT_MS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;
const RECONNECT_TIMEOUT_MS = 3000;

/** Tracks whether the backend answers, which the device's network status alone does not tell. */
export function createConnection(db) {
  /** Reopens Firestore's streams. This skips its backoff, and reveals a connection that is up but silent. */
  async function reconnect() {
    await disableNetwork(db);
    await enableNetwork(db);
  }

  function subscribeToReachability(listener) {
    // Firestore reports nothing until Auth has reloaded the stored user, which a silent connection delays by a minute.
    let timer = setTimeout(() => listener(false), FIRST_SNAPSHOT_TIMEOUT_MS);
    const probeReference = doc(db, 'spots', SPOT_CODES[0]);
    const unsubscribe = onSnapshot(probeReference, { includeMetadataChanges: true }, ({ metadata }) => {
      clearTimeout(timer);
      if (metadata.fromCache) timer = setTimeout(() => listener(false), RECONNECT_TIMEOUT_MS);
      else listener(true);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  /** Awaits a Firebase request, which offline may never settle, and rejects with a ServiceError. */
  function awaitRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new ServiceError('offline', `the request had no response within ${timeoutMs} ms`));
        reconnect();
      }, timeoutMs);
      request.then(resolve, (error) => reject(convertFirebaseError(error))).finally(() => clearTimeout(timer));
    });
  }

  return { reconnect, subscribeToReachability, awaitRequest };
}
