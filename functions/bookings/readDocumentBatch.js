import { parseSnapshot } from '../domain/snapshots.js';

/** Reads `references` in one round trip. A missing document is null. */
export async function readDocumentBatch(references, transaction) {
  return (await transaction.getAll(...references)).map(parseSnapshot);
}
