import { isDeepStrictEqual } from 'node:util';

import { pickListedProviderFields } from '../domain/listings.js';
import { updateListings } from './updateListings.js';

function getListedState(provider) {
  if (provider?.verificationStatus !== 'verified') return null;
  return { ...pickListedProviderFields(provider), spots: provider.spots, instructorCount: provider.instructorCount };
}

/** The event only decides whether to update; the values are read again, so a late or repeated event is harmless. */
export async function syncProviderListings(dependencies, { before, after }) {
  if (isDeepStrictEqual(getListedState(before), getListedState(after))) return;

  const providerId = (after ?? before).id;
  const isAvailabilityChanged = before?.instructorCount !== after?.instructorCount;
  await updateListings(dependencies, isAvailabilityChanged ? { providerId } : { providerId, dates: [] });
}
