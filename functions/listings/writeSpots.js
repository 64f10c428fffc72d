import { FieldValue } from 'firebase-admin/firestore';

import { SPOTS } from '../domain/spots.js';

/** Creates or updates the fixed spots and returns their count. */
export async function writeSpots({ db }) {
  const batch = db.batch();
  for (const spot of SPOTS) {
    // An increment of 0 keeps an existing providerCount and starts a missing one at 0.
    batch.set(db.doc(`spots/${spot.code}`), { ...spot, providerCount: FieldValue.increment(0) }, { merge: true });
  }
  await batch.commit();
  return SPOTS.length;
}
