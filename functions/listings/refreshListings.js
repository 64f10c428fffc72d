import * as logger from 'firebase-functions/logger';

import { updateListings } from './updateListings.js';

/**
 * Call once after an operation has committed changes to the slots of `dates`. It never throws: a listing is a hint, so
 * its failure must not fail the operation.
 */
export async function refreshListings(dependencies, { providerId, dates }) {
  try {
    await updateListings(dependencies, { providerId, dates });
  } catch (error) {
    logger.error(`refreshing the listings of providerId "${providerId}" failed`, error);
  }
}
