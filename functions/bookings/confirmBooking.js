import { randomBytes, randomInt } from 'node:crypto';

import { isAwayOnDate } from '../domain/availability.js';
import { CHECK_IN_CODE_ALPHABET, CHECK_IN_CODE_LENGTH } from '../domain/checkInCredentials.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { applyTransition } from './applyTransition.js';
import { getDeadlineFields } from './bookingTerms.js';
import { findCredentialByCode } from './findCredentialByCode.js';

const QR_TOKEN_BYTES = 16;

/** Returns why the accounts of a held `booking` no longer allow its confirmation, or null if they do. */
export async function readConfirmationRefusalReason({ db }, transaction, { providerId, riderId, date }) {
  const [provider, rider] = await Promise.all([
    providerId && readDocument(db.doc(`providers/${providerId}`), transaction),
    riderId && readDocument(db.doc(`users/${riderId}`), transaction),
  ]);
  if (!rider || rider.deletionRequestedAt) return 'account_deleted';
  if (provider?.verificationStatus !== 'verified') return 'provider_not_verified';
  return isAwayOnDate(provider, date) ? 'provider_away' : null;
}

async function generateUnusedCode(db, transaction, providerId) {
  const pickCharacter = () => CHECK_IN_CODE_ALPHABET[randomInt(CHECK_IN_CODE_ALPHABET.length)];
  const checkInCode = Array.from({ length: CHECK_IN_CODE_LENGTH }, pickCharacter).join('');
  const duplicate = await findCredentialByCode(db, transaction, { providerId, checkInCode });
  return duplicate ? generateUnusedCode(db, transaction, providerId) : checkInCode;
}

function addCredential(db, transaction, { booking, checkInCode }) {
  const { id, riderId, providerId, end } = booking;
  transaction.create(db.doc(`checkInCredentials/${id}`), {
    riderId,
    providerId,
    end,
    checkInCode,
    qrToken: randomBytes(QR_TOKEN_BYTES).toString('hex'),
    scanRequestId: null,
  });
}

function addChatThreads(db, transaction, booking) {
  const participants = [
    { userId: booking.riderId, counterpartId: booking.providerId, counterpartName: booking.providerName },
    { userId: booking.providerId, counterpartId: booking.riderId, counterpartName: booking.riderName },
  ];
  for (const participant of participants) {
    transaction.create(db.doc(`chatThreads/${participant.userId}_${booking.id}`), {
      ...participant,
      bookingId: booking.id,
      offerTitle: booking.offerTitle,
      start: booking.start,
      lastMessage: null,
      updatedAt: booking.confirmedAt,
      unreadCount: 0,
    });
  }
}

/** Confirms `booking` with `payment`. It reads first, so `transaction` must have no writes yet. */
export async function confirmBooking(dependencies, transaction, { booking, payment }) {
  const { db, clock } = dependencies;
  const checkInCode = await generateUnusedCode(db, transaction, booking.providerId);

  const now = clock.getNow();
  const { paymentRef, method: paymentMethod } = payment;
  const fields = { ...getDeadlineFields(booking, now), confirmedAt: now, paymentRef, paymentMethod };
  const confirmedBooking = applyTransition(dependencies, transaction, {
    booking,
    action: 'confirm',
    role: 'system',
    fields,
  });
  addCredential(db, transaction, { booking, checkInCode });
  addChatThreads(db, transaction, confirmedBooking);
  addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'booking_confirmed' });
  addBookingNotice(dependencies, transaction, { booking, recipientRole: 'pro', kind: 'booking_received' });
}
