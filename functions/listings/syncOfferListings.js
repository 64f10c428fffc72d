import { isDeepStrictEqual } from 'node:util';

import { pickListedOfferFields } from '../domain/listings.js';
import { updateListings } from './updateListings.js';

function getListedState(offer) {
  return offer?.active ? pickListedOfferFields(offer) : null;
}

/** The event only decides whether to update; the values are read again, so a late or repeated event is harmless. */
export async function syncOfferListings(dependencies, { before, after }) {
  if (isDeepStrictEqual(getListedState(before), getListedState(after))) return;
  await updateListings(dependencies, { providerId: (after ?? before).providerId, dates: [] });
}
