import { readDocuments } from '../runtime/documents.js';

/** Returns the provider's check-in credential that has `checkInCode`, or null. */
export async function findCredentialByCode(db, transaction, { providerId, checkInCode }) {
  const query = db
    .collection('checkInCredentials')
    .where('providerId', '==', providerId)
    .where('checkInCode', '==', checkInCode)
    .limit(1);
  const [credential = null] = await readDocuments(query, transaction);
  return credential;
}
