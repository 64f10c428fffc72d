import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { readDocument } from '../runtime/documents.js';
import { checkRateLimit } from '../runtime/rateLimits.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { applyTransition } from './applyTransition.js';
import { findCredentialByCode } from './findCredentialByCode.js';
import { requireOwnBooking } from './requireOwnBooking.js';

async function findTypedCredential(dependencies, transaction, { checkInCode, providerId }) {
  await requireActiveUser(dependencies, transaction, providerId);
  const countWrongCode = await checkRateLimit(dependencies, transaction, {
    limitName: 'wrongCheckInCode',
    userId: providerId,
  });
  const credential = await findCredentialByCode(dependencies.db, transaction, { providerId, checkInCode });
  if (!credential) countWrongCode();
  return credential;
}

/** A `qrToken` cannot be guessed, so scanning has no rate limit and keeps working when typed codes are blocked. */
async function findScannedCredential({ db }, transaction, { bookingId, qrToken, providerId }) {
  const credential = await readDocument(db.doc(`checkInCredentials/${bookingId}`), transaction);
  if (credential?.qrToken !== qrToken) return null;
  if (credential.providerId !== providerId) {
    throw new RefusalError('wrong_provider', `the scanned booking does not belong to provider "${providerId}"`);
  }
  return credential;
}

export async function scanCheckIn(dependencies, { requestId, ...code }, caller) {
  const { db } = dependencies;
  const findCredential = code.checkInCode ? findTypedCredential : findScannedCredential;

  const bookingId = await db.runTransaction(async (transaction) => {
    const credential = await findCredential(dependencies, transaction, { ...code, providerId: caller.uid });
    // Throwing here would roll back the count of wrong codes.
    if (!credential) return null;
    if (credential.scanRequestId === requestId) return credential.id;

    const booking = await requireOwnBooking(dependencies, { bookingId: credential.id, caller }, transaction);
    applyTransition(dependencies, transaction, { booking, action: 'checkIn', role: caller.role });
    transaction.update(db.doc(`checkInCredentials/${booking.id}`), { scanRequestId: requestId });
    return booking.id;
  });

  if (!bookingId) {
    throw new RefusalError('unknown_check_in_code', `the code matches no booking of provider "${caller.uid}"`);
  }
  return { bookingId };
}
