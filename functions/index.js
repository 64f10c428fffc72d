import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { mediaStore, paymentGateway, pushService } from './adapters.js';
import { createFunctions } from './createFunctions.js';

const app = initializeApp();

export const {
  acceptReschedule,
  cancelBooking,
  clearAwayPeriod,
  completeBookings,
  confirmPayment,
  createHold,
  createReport,
  createReview,
  createSlots,
  declareBadWeather,
  declineReschedule,
  deliverMessage,
  expireCertificates,
  expireHolds,
  expireRescheduleRequests,
  getDocumentUrl,
  notifyWaitlist,
  processDeletions,
  reconcilePayments,
  recordAttendance,
  recordCashReceived,
  registerPushToken,
  registerUser,
  rejectProvider,
  releaseHold,
  removeDocument,
  removeImage,
  removeSlots,
  replyToReview,
  requestDeletion,
  requestReschedule,
  resolveReport,
  reviewDocument,
  scanCheckIn,
  sendNoticePush,
  sendReminders,
  setAwayPeriod,
  setSlotCapacity,
  setTick,
  startPayment,
  submitVerification,
  syncOfferListings,
  syncProviderListings,
  unregisterPushToken,
  uploadMedia,
  withdrawReschedule,
} = createFunctions({
  db: getFirestore(app),
  auth: getAuth(app),
  clock: { getNow: () => new Date() },
  paymentGateway,
  mediaStore,
  pushService,
});
