import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import {
  bookSession,
  cancelSession,
  checkInBooking,
  completeSession,
  holdSession,
  requestMove,
} from './bookingSteps.js';
import { createSeedContext } from './createSeedContext.js';
import { CAMILLE, DAAN, LENA, MARIAM, PIOTR, SALMA } from './demoAccounts.js';

function getPastSession({ getInstant }, daysAgo) {
  return { start: getInstant(-daysAgo, '10:00'), hoursAgo: (daysAgo + 5) * 24 };
}

async function seedPastBookings(context) {
  await completeSession(context, { ...getPastSession(context, 33), rider: DAAN, riders: 2 });
  await completeSession(context, { ...getPastSession(context, 5), rider: MARIAM, offerId: 'water-starts' });

  const reviewed = await completeSession(context, getPastSession(context, 8));
  const text = 'Salma made my first lesson feel easy. She explains in perfect German and never rushes.';
  await context.callFunction('createReview', LENA, { bookingId: reviewed.id, stars: 5, text });

  const noShow = await bookSession(context, getPastSession(context, 6));
  context.clock.setNow(addHours(noShow.start, 5));
  await context.callFunction('recordAttendance', SALMA, { bookingId: noShow.id, attended: false });

  const completed = await completeSession(context, { ...getPastSession(context, 3), riders: 2 });
  const unscanned = await bookSession(context, getPastSession(context, 1));
  return { reviewed, noShow, completed, unscanned };
}

/** Returns a context whose gateway accepts refunds and leaves them pending. */
function createPendingRefundContext(context) {
  const { paymentGateway } = context;
  async function refundPayment(request) {
    const { refundRef } = await paymentGateway.refundPayment(request);
    paymentGateway.setRefundStatus(refundRef, 'pending');
    return { refundRef };
  }
  context.setHoursAgo(0);
  return createSeedContext({ ...context, paymentGateway: { ...paymentGateway, refundPayment } });
}

async function seedCancelledBookings(context) {
  const weather = await bookSession(context, getPastSession(context, 4));
  context.clock.setNow(addHours(weather.start, -3));
  await context.callFunction('declareBadWeather', SALMA, { slotIds: [weather.slotId] });

  const expired = await holdSession(context, getPastSession(context, 9));
  context.clock.setNow(expired.holdExpiresAt);
  await context.runJob('expireHolds');

  const cancelledRider = await cancelSession(context, { ...getPastSession(context, 11), canceller: LENA });
  const cancelledPro = await cancelSession(context, { ...getPastSession(context, 13), canceller: SALMA });
  const pendingRefund = await cancelSession(createPendingRefundContext(context), {
    start: context.getInstant(9, '15:00'),
    hoursAgo: 30,
    canceller: LENA,
  });
  return { weather, expired, cancelledRider, cancelledPro, pendingRefund };
}

async function seedCurrentBookings(context) {
  const lastHalfHour = roundToNearestMinutes(context.now, { nearestTo: 30, roundingMethod: 'floor' });
  const checkedIn = await bookSession(context, { start: addMinutes(lastHalfHour, -60), hoursAgo: 120 });
  await checkInBooking(context, checkedIn);

  const scannable = await bookSession(context, { start: checkedIn.end, hoursAgo: 110, riders: 2 });
  const scannableOtherRider = await bookSession(context, { start: checkedIn.end, hoursAgo: 60, rider: PIOTR });
  return { checkedIn, scannable, scannableOtherRider };
}

async function seedUpcomingBookings(context) {
  const { getInstant } = context;
  const tomorrow = await bookSession(context, { start: getInstant(1, '13:00'), hoursAgo: 70, offerId: 'water-starts' });
  const halfRefund = await bookSession(context, { start: getInstant(2, '10:00'), hoursAgo: 66 });
  const confirmed = await bookSession(context, { start: getInstant(6, '10:00'), hoursAgo: 100, riders: 2 });
  await bookSession(context, { start: getInstant(1, '10:00'), hoursAgo: 20, rider: CAMILLE, riders: 2 });
  await bookSession(context, { start: getInstant(3, '08:00'), hoursAgo: 7, rider: DAAN, riders: 4 });

  const pendingMove = await bookSession(context, { start: getInstant(4, '10:00'), hoursAgo: 52 });
  await requestMove(context, pendingMove, { newStart: getInstant(5, '10:00'), hoursAgo: 2 });

  const held = await holdSession(context, { start: getInstant(8, '10:00'), hoursAgo: 0 });
  return { tomorrow, halfRefund, confirmed, pendingMove, held };
}

/** Seeds Salma's bookings and returns their ids by name. The rider is Lena unless the name says otherwise. */
export async function seedBookings(context) {
  const bookings = {
    ...(await seedPastBookings(context)),
    ...(await seedCancelledBookings(context)),
    ...(await seedCurrentBookings(context)),
    ...(await seedUpcomingBookings(context)),
  };
  return Object.fromEntries(Object.entries(bookings).map(([name, booking]) => [name, booking.id]));
}
