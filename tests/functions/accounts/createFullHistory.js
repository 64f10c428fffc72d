import { updateListings } from '../../../functions/listings/updateListings.js';
import { storeMedia } from '../../../functions/media/storeMedia.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  createHeldBooking,
  startPayment,
} from '../../support/bookingFactories.js';
import { createOffer, createProvider, createRider, createSlot, createVerifier } from '../../support/factories.js';
import { createDeliveredMessage } from '../../support/messageFactories.js';

const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

function uploadFile(backend, { user, role, kind }) {
  return storeMedia(backend, { kind, bytes: JPEG_BYTES }, { uid: user.id, role });
}

async function addAccountData(backend, { user, role, email }) {
  await backend.auth.createUser({ uid: user.id, email });
  await uploadFile(backend, { user, role, kind: 'photo' });
  await user.callFunction('registerPushToken', { token: `${role}-device`, platform: 'ios' });
}

async function addVerification(backend, { provider, verifier }) {
  const { documentId } = await uploadFile(backend, { user: provider, role: 'pro', kind: 'certificate' });
  const idUpload = await uploadFile(backend, { user: provider, role: 'pro', kind: 'id' });
  await uploadFile(backend, { user: provider, role: 'pro', kind: 'cover' });
  await provider.callFunction('submitVerification');

  const certificate = { issuer: 'IKO', number: 'IKO 778899', expiresOn: '2028-01-31' };
  await verifier.callFunction('reviewDocument', { documentId, decision: 'approved', certificate });
  await verifier.callFunction('reviewDocument', { ...idUpload, decision: 'rejected', reason: 'Salma is not legible.' });
}

/** Returns a completed booking, after adding a hold and an upcoming booking with a reminder and a move request. */
async function addBookings(backend, { rider, provider }) {
  const parties = { rider, provider, offer: await createOffer(backend, provider) };
  const { booking: completedBooking } = await createCompletedBooking(backend, parties);

  const { booking } = await createConfirmedBooking(backend, {
    ...parties,
    slot: { start: new Date('2027-03-25T08:00:00Z') },
  });
  backend.clock.setNow(new Date('2027-03-24T08:00:00Z'));
  await backend.runJob('sendReminders');

  const slot = await createSlot(backend, parties.offer, { start: new Date('2027-03-30T08:00:00Z') });
  await rider.callFunction('requestReschedule', { bookingId: booking.id, newSlotId: slot.id, expectedTotalEgp: 3000 });
  await startPayment(await createHeldBooking(backend, { ...parties, slot }), {
    method: 'wallet',
    walletPhone: '01001234567',
  });
  return completedBooking;
}

async function addTextsAndReports(backend, { rider, provider, verifier, booking }) {
  await rider.callFunction('createReview', { bookingId: booking.id, stars: 4, text: 'Salma is calm and clear.' });
  await provider.callFunction('replyToReview', { reviewId: booking.id, text: 'Thank you, Lena.' });
  const providerMessage = await createDeliveredMessage(backend, { booking, sender: provider, text: 'My van is red.' });
  const riderMessage = await createDeliveredMessage(backend, { booking, sender: rider, text: 'I am in room 214.' });

  const createReport = (reporter, targetType, { id: targetId }) =>
    reporter.callFunction('createReport', { targetType, targetId, category: 'other', details: 'Lena and Salma.' });
  await createReport(rider, 'message', providerMessage);
  await createReport(rider, 'booking', booking);
  await createReport(rider, 'review', booking);
  await createReport(provider, 'message', riderMessage);
  await createReport(provider, 'review', booking);
  const { reportId } = await createReport(rider, 'provider', provider);
  await verifier.callFunction('resolveReport', { reportId, resolution: 'dismiss', reason: 'Lena misread Salma.' });
}

async function addWaitlistAndBlocks(backend, { rider, provider }) {
  const entry = { providerId: provider.id, riderId: rider.id, createdAt: backend.clock.getNow(), notifiedAt: null };
  await provider.callFunction('setAwayPeriod', { awayFrom: '2027-05-01', awayUntil: '2027-05-10' });
  await backend.writeDocument('waitlist', { id: `${provider.id}_${rider.id}`, ...entry });
  await provider.callFunction('clearAwayPeriod');

  await backend.db.doc(`users/${rider.id}`).update({ blockedUserIds: [provider.id] });
  await backend.db.doc(`users/${provider.id}`).update({ blockedUserIds: [rider.id] });
}

/** Creates a rider, a provider and a verifier who have used every feature with each other. */
export async function createFullHistory(backend) {
  const [rider, provider, verifier] = await Promise.all([
    createRider(backend),
    createProvider(backend),
    createVerifier(backend),
  ]);
  const users = { rider, provider, verifier };
  await addAccountData(backend, { user: rider, role: 'rider', email: 'lena@example.com' });
  await addAccountData(backend, { user: provider, role: 'pro', email: 'salma@example.com' });
  await addAccountData(backend, { user: verifier, role: 'verifier', email: 'nour@example.com' });
  await addVerification(backend, users);
  const booking = await addBookings(backend, users);
  await addTextsAndReports(backend, { ...users, booking });
  await addWaitlistAndBlocks(backend, users);
  await updateListings(backend, { providerId: provider.id });
  return users;
}
