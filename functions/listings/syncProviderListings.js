import { isDeepStrictEqual } from 'node:util';

import { pickListedProviderFields } from '../domain/listings.js';
import { updateListings } from './updateListings.js';

/** A change to one of these provider fields can affect every date. */
const REBUILD_FIELDS = ['instructorCount', 'listingRebuildCount'];

function getListedState(provider) {
  if (provider?.verificationStatus !== 'verified') return null;
  return { ...pickListedProviderFields(provider), spots: provider.spots };
}

/** The event only decides whether to update; the values are read again, so a late or repeated event is harmless. */
export async function syncProviderListings(dependencies, { before, after }) {
  const providerId = (after ?? before).id;
  if (REBUILD_FIELDS.some((name) => before?.[name] !== after?.[name])) {
    await updateListings(dependencies, { providerId });
  } else if (!isDeepStrictEqual(getListedState(before), getListedState(after))) {
    await updateListings(dependencies, { providerId, dates: [] });
  }
}
