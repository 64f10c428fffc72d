/**
 * Returns `runOperation` with the calls that share a key run one after another within this instance. Transactions that
 * read and then write one document abort each other, so a burst on it otherwise spends its retries on lock waits. This
 * only limits contention; the transaction is still what keeps several instances consistent.
 */
export function serializeCalls(runOperation, getKey) {
  const lastCallsByKey = new Map();

  return async function runSerialized(dependencies, input, caller) {
    const key = getKey(input);
    const call = Promise.allSettled([lastCallsByKey.get(key)]).then(() => runOperation(dependencies, input, caller));
    lastCallsByKey.set(key, call);
    try {
      return await call;
    } finally {
      if (lastCallsByKey.get(key) === call) lastCallsByKey.delete(key);
    }
  };
}
