import {
  bookingIdSchema,
  cancelBookingSchema,
  createHoldSchema,
  declareBadWeatherSchema,
  recordAttendanceSchema,
  requestRescheduleSchema,
  rescheduleRequestIdSchema,
  scanCheckInSchema,
} from '../domain/schemas/bookings.js';
import { acceptReschedule } from './acceptReschedule.js';
import { cancelBooking } from './cancelBooking.js';
import { completeBookings } from './completeBookings.js';
import { createHold } from './createHold.js';
import { declareBadWeather } from './declareBadWeather.js';
import { declineReschedule } from './declineReschedule.js';
import { expireHolds } from './expireHolds.js';
import { expireRescheduleRequests } from './expireRescheduleRequests.js';
import { recordAttendance } from './recordAttendance.js';
import { recordCashReceived } from './recordCashReceived.js';
import { releaseHold } from './releaseHold.js';
import { requestReschedule } from './requestReschedule.js';
import { scanCheckIn } from './scanCheckIn.js';
import { sendReminders } from './sendReminders.js';
import { serializeCalls } from './serializeCalls.js';
import { withdrawReschedule } from './withdrawReschedule.js';

export function defineBookingFunctions({ defineCallable, defineJob }) {
  const createHoldSerially = serializeCalls(createHold, ({ slotId }) => slotId);
  return {
    createHold: defineCallable(['rider'], createHoldSchema, createHoldSerially),
    releaseHold: defineCallable(['rider'], bookingIdSchema, releaseHold),
    cancelBooking: defineCallable(['rider', 'pro'], cancelBookingSchema, cancelBooking),
    declareBadWeather: defineCallable(['pro'], declareBadWeatherSchema, declareBadWeather, { timeoutSeconds: 300 }),
    requestReschedule: defineCallable(['rider'], requestRescheduleSchema, requestReschedule),
    acceptReschedule: defineCallable(['pro'], rescheduleRequestIdSchema, acceptReschedule),
    declineReschedule: defineCallable(['pro'], rescheduleRequestIdSchema, declineReschedule),
    withdrawReschedule: defineCallable(['rider'], rescheduleRequestIdSchema, withdrawReschedule),
    scanCheckIn: defineCallable(['pro'], scanCheckInSchema, scanCheckIn),
    recordCashReceived: defineCallable(['pro'], bookingIdSchema, recordCashReceived),
    recordAttendance: defineCallable(['pro'], recordAttendanceSchema, recordAttendance),
    expireHolds: defineJob('every 1 minutes', expireHolds),
    expireRescheduleRequests: defineJob('every 1 minutes', expireRescheduleRequests),
    completeBookings: defineJob('every 5 minutes', completeBookings),
    sendReminders: defineJob('every 5 minutes', sendReminders),
  };
}
