import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { updateListings } from './updateListings.js';

/** The write fires `syncProviderListings`, which Cloud Functions retries if it fails too. */
async function requestRebuild({ db }, providerId) {
  try {
    await db.doc(`providers/${providerId}`).update({ listingRebuildCount: FieldValue.increment(1) });
  } catch (error) {
    logger.error(`requesting a listing rebuild for providerId "${providerId}" failed`, error);
  }
}

/**
 * Call once after an operation has committed changes to the slots of `dates`. It never throws: a listing is a hint, so
 * its failure must not fail the operation.
 */
export async function refreshListings(dependencies, { providerId, dates }) {
  try {
    await updateListings(dependencies, { providerId, dates });
  } catch (error) {
    logger.error(`refreshing the listings of providerId "${providerId}" failed`, error);
    await requestRebuild(dependencies, providerId);
  }
}
