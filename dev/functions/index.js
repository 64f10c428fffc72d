import './disableMetadataDetection.js';

import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/createFunctions.js';
import { createDevDependencies } from './createDevDependencies.js';
import { createDevEndpoints } from './createDevEndpoints.js';

const dependencies = createDevDependencies(initializeApp());
const functions = createFunctions(dependencies);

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
  syncBookingListings,
  syncOfferListings,
  syncProviderListings,
  unregisterPushToken,
  uploadMedia,
  withdrawReschedule,
} = functions;

export const {
  getFakeState,
  runNoOp,
  runScheduledJobs,
  seedDemoData,
  serveFakeCheckout,
  serveFakeMedia,
  setClock,
  setFakeFault,
  settleFakePayment,
} = createDevEndpoints(dependencies, functions);
