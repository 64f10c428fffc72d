import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

/**
 * Returns a Firestore whose transactions retry after contention, as in production. The SDK recognises an aborted
 * transaction by production's error message, and the emulator's differs.
 */
export function getEmulatorFirestore(adminApp) {
  const db = getFirestore(adminApp);
  const runTransaction = db.runTransaction.bind(db);

  db.runTransaction = (runAttempt, options) =>
    runTransaction(async (transaction) => {
      try {
        return await runAttempt(transaction);
      } catch (error) {
        if (error.message.includes('Transaction is invalid or closed')) error.code = GrpcStatus.ABORTED;
        throw error;
      }
    }, options);
  return db;
}
