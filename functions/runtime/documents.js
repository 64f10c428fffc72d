import { parseSnapshot } from '../domain/snapshots.js';
import { RefusalError } from './RefusalError.js';

function getSnapshot(target, transaction) {
  return transaction ? transaction.get(target) : target.get();
}

/** Returns the document as `{ id, ...fields }`, or null. Reads inside `transaction` if one is given. */
export async function readDocument(reference, transaction) {
  return parseSnapshot(await getSnapshot(reference, transaction));
}

export async function readDocuments(query, transaction) {
  return (await getSnapshot(query, transaction)).docs.map(parseSnapshot);
}

/** Reads `references`, which must not be empty, in one round trip. A missing document is null. */
export async function readDocumentBatch(references, transaction) {
  return (await transaction.getAll(...references)).map(parseSnapshot);
}

/**
 * Like `readDocument`, but refuses with `not_found` unless the document exists and has `expectedFields`, such as
 * `{ providerId: caller.uid }`. Another user's document is thus indistinguishable from a missing one.
 */
export async function requireDocument(reference, transaction, expectedFields = {}) {
  const document = await readDocument(reference, transaction);
  if (!document || Object.entries(expectedFields).some(([name, value]) => document[name] !== value)) {
    throw new RefusalError('not_found', `document "${reference.path}" does not exist for this caller`);
  }
  return document;
}
