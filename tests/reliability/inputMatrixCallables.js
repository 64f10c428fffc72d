const RIDER = ['rider'];
const PRO = ['pro'];
const VERIFIER = ['verifier'];
const EVERY_ROLE = ['rider', 'pro', 'verifier'];

const bookingId = 'booking-1';
const documentId = 'document-1';
const providerId = 'pro-1';
const requestId = 'request-1';
const rescheduleRequestId = 'reschedule-1';
const slotId = 'slot-1';

/** Every callable, with the roles that may call it and an input that passes its schema. */
export const CALLABLES = {
  acceptReschedule: { roles: PRO, input: { rescheduleRequestId } },
  cancelBooking: { roles: ['rider', 'pro'], input: { bookingId, expectedRefundEgp: 600 } },
  clearAwayPeriod: { roles: PRO, input: {} },
  confirmPayment: { roles: RIDER, input: { bookingId } },
  createHold: {
    roles: RIDER,
    input: { requestId, slotId, riders: 1, expectedTotalEgp: 3000, expectedPolicy: 'moderate' },
  },
  createReport: {
    roles: EVERY_ROLE,
    input: { targetType: 'provider', targetId: providerId, category: 'other', details: 'Not a coach.' },
  },
  createReview: { roles: RIDER, input: { bookingId, stars: 5, text: 'Great.' }, optionalFields: ['text'] },
  createSlots: {
    roles: PRO,
    input: {
      offerId: 'offer-1',
      fromDate: '2027-03-16',
      toDate: '2027-03-17',
      isoWeekdays: [2],
      startTimes: ['10:00'],
      capacity: 2,
    },
  },
  declareBadWeather: { roles: PRO, input: { slotIds: [slotId] } },
  declineReschedule: { roles: PRO, input: { rescheduleRequestId } },
  getDocumentUrl: { roles: ['pro', 'verifier'], input: { documentId } },
  recordAttendance: { roles: PRO, input: { bookingId, attended: true } },
  recordCashReceived: { roles: PRO, input: { bookingId } },
  registerPushToken: { roles: EVERY_ROLE, input: { token: 'token-1', platform: 'ios' } },
  registerUser: { roles: EVERY_ROLE, input: { role: 'rider', name: 'Lena Vogel', locale: 'de' } },
  rejectProvider: { roles: VERIFIER, input: { providerId, reason: 'Forged certificate.' } },
  releaseHold: { roles: RIDER, input: { bookingId } },
  removeDocument: { roles: PRO, input: { documentId } },
  removeImage: { roles: EVERY_ROLE, input: { kind: 'photo' } },
  removeSlots: { roles: PRO, input: { slotIds: [slotId] } },
  replyToReview: { roles: PRO, input: { reviewId: bookingId, text: 'Thank you.' } },
  requestDeletion: { roles: EVERY_ROLE, input: {} },
  requestReschedule: { roles: RIDER, input: { bookingId, newSlotId: slotId, expectedTotalEgp: 3000 } },
  resolveReport: {
    roles: VERIFIER,
    input: { reportId: 'report-1', resolution: 'reject_provider', reason: 'Forged certificate.' },
  },
  reviewDocument: {
    roles: VERIFIER,
    input: {
      documentId,
      decision: 'rejected',
      reason: 'Blurred.',
      certificate: { issuer: 'IKO', number: '12345', expiresOn: '2027-11-30' },
    },
    optionalFields: ['certificate'],
  },
  scanCheckIn: {
    roles: PRO,
    input: { requestId, bookingId, qrToken: 'token-1', checkInCode: 'K7M4QX' },
    optionalFields: ['bookingId', 'qrToken', 'checkInCode'],
  },
  setAwayPeriod: {
    roles: PRO,
    input: { awayFrom: '2027-03-16', awayUntil: '2027-03-20', shouldCancelBookings: true, expectedBookingCount: 2 },
    optionalFields: ['shouldCancelBookings', 'expectedBookingCount'],
  },
  setSlotCapacity: { roles: PRO, input: { slotId, capacity: 2 } },
  setTick: { roles: VERIFIER, input: { providerId, ticked: true } },
  startPayment: { roles: RIDER, input: { bookingId, method: 'wallet', walletPhone: '01001234567' } },
  submitVerification: { roles: PRO, input: {} },
  unregisterPushToken: { roles: EVERY_ROLE, input: { token: 'token-1' } },
  withdrawReschedule: { roles: RIDER, input: { rescheduleRequestId } },
};
