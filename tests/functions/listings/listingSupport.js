import { Transaction } from 'firebase-admin/firestore';

import { updateListings } from '../../../functions/listings/updateListings.js';
import { createOpenSlot } from '../../support/factories.js';

/** Like `createOpenSlot`, with the provider's listings built. */
export async function createListedSlot(backend, overrides) {
  const supply = await createOpenSlot(backend, overrides);
  await updateListings(backend, { providerId: supply.provider.id });
  return supply;
}

export async function readOpenDates(backend, { id, providerId, spotCode }) {
  return (await backend.readDocument(`listings/${providerId}_${spotCode}`)).offers[id].openDates;
}

/** Returns the number of slots that transaction queries return during `runOperation`. */
export async function countSlotReads(runOperation) {
  const getSpy = jest.spyOn(Transaction.prototype, 'get');
  await runOperation();
  const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
  getSpy.mockRestore();
  return snapshots.flatMap((snapshot) => snapshot.docs ?? []).filter(({ ref }) => ref.parent.id === 'slots').length;
}
