// Each step runs the real operations on one of Salma's bookings, and moves the seed's clock to when they happen.
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { buildSlots } from '../../functions/calendar/buildSlots.js';
import { getCompletionTime } from '../../functions/domain/bookingDeadlines.js';
import { getCoastDate, getCoastTime } from '../../functions/domain/coastTime.js';
import { getCancellationRefund } from '../../functions/domain/refunds.js';
import { readDocument } from '../../functions/runtime/documents.js';
import { LENA, SALMA } from './demoAccounts.js';

async function findOrCreateSlot({ db }, offer, start) {
  const occurrences = [{ date: getCoastDate(start), time: getCoastTime(start) }];
  const [{ id, ...fields }] = buildSlots({ offer, occurrences, capacity: offer.maxRiders });
  if (!(await readDocument(db.doc(`slots/${id}`)))) await db.doc(`slots/${id}`).create(fields);
  return id;
}

export async function holdSession(context, { start, hoursAgo, rider = LENA, riders = 1, offerId = 'first-flights' }) {
  const { db } = context;
  const offer = await readDocument(db.doc(`offers/${offerId}`));
  const slotId = await findOrCreateSlot(context, offer, start);
  const terms = { riders, expectedTotalEgp: offer.priceEgp * riders, expectedPolicy: offer.policy };

  context.setHoursAgo(hoursAgo);
  const { bookingId } = await context.callFunction('createHold', rider, { requestId: slotId, slotId, ...terms });
  return readDocument(db.doc(`bookings/${bookingId}`));
}

export async function bookSession(context, { rider = LENA, ...session }) {
  const booking = await holdSession(context, { rider, ...session });
  const { paymentRef } = await context.callFunction('startPayment', rider, { bookingId: booking.id, method: 'card' });
  context.paymentGateway.settlePayment(paymentRef, 'succeeded');
  await context.callFunction('confirmPayment', rider, { bookingId: booking.id });
  return booking;
}

export async function checkInBooking(context, { id: bookingId, start }) {
  const { qrToken } = await readDocument(context.db.doc(`checkInCredentials/${bookingId}`));
  context.clock.setNow(subMinutes(start, 10));
  await context.callFunction('scanCheckIn', SALMA, { requestId: bookingId, bookingId, qrToken });
}

export async function completeSession(context, session) {
  const booking = await bookSession(context, session);
  await checkInBooking(context, booking);
  await context.callFunction('recordCashReceived', SALMA, { bookingId: booking.id });
  context.clock.setNow(getCompletionTime(booking));
  await context.runJob('completeBookings');
  return booking;
}

export async function cancelSession(context, { canceller, ...session }) {
  const booking = await bookSession(context, session);
  const now = addMinutes(booking.createdAt, 200);
  const { refundEgp } = getCancellationRefund({ booking, role: canceller.role, now });
  context.clock.setNow(now);
  await context.callFunction('cancelBooking', canceller, { bookingId: booking.id, expectedRefundEgp: refundEgp });
  return booking;
}

export async function requestMove(context, booking, { newStart, hoursAgo }) {
  const offer = await readDocument(context.db.doc(`offers/${booking.offerId}`));
  const newSlotId = await findOrCreateSlot(context, offer, newStart);
  context.setHoursAgo(hoursAgo);
  const request = { bookingId: booking.id, newSlotId, expectedTotalEgp: booking.totalEgp };
  await context.callFunction('requestReschedule', LENA, request);
}
