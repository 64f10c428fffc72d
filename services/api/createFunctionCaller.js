import { httpsCallableFromURL } from 'firebase/functions';

const CALL_TIMEOUT_MS = 30_000;
const RETRY_DELAYS_MS = [500, 1500, 3000];

function waitFor(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns `callFunction(name, data)`, which repeats a call with the same data when the answer is `retry_later`. */
export function createFunctionCaller({ functions, functionsUrl, connection }) {
  async function callOnce(name, data) {
    const callable = httpsCallableFromURL(functions, `${functionsUrl}/${name}`);
    return (await connection.awaitRequest(callable(data), CALL_TIMEOUT_MS)).data;
  }

  return async function callFunction(name, data = {}) {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await callOnce(name, data);
      } catch (error) {
        if (error.reason !== 'retry_later') throw error;
        await waitFor(delayMs);
      }
    }
    return callOnce(name, data);
  };
}
