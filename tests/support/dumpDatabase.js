import { parseSnapshot } from '../../functions/domain/snapshots.js';

/** Returns every document of every collection, by path. */
export async function dumpDatabase({ db }) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, parseSnapshot(document)]));
}
