// The status lists are restated here, so that a mistake in the production lists is a violation too.
import { getCoastDate } from '../../../functions/domain/coastTime.js';
import { computeListings } from '../../../functions/listings/computeListings.js';

const SEATLESS_STATUSES = ['expired', 'cancelled_rider', 'cancelled_pro'];
const ATTENDED_STATUSES = ['checked_in', 'completed'];

function sumField(items, fieldName) {
  return items.reduce((sum, item) => sum + item[fieldName], 0);
}

function sumRefunds(refunds, fieldName, value) {
  return sumField(
    refunds.filter((refund) => refund[fieldName] === value),
    'amountEgp',
  );
}

function getCapturedEgp({ status, amountEgp }) {
  return status === 'succeeded' ? amountEgp : 0;
}

function expectSeatsToMatchBookings({ slots, bookings }) {
  for (const slot of slots) {
    const occupants = bookings.filter(
      ({ slotId, status }) => slotId === slot.id && !SEATLESS_STATUSES.includes(status),
    );
    expect(slot.booked).toBe(sumField(occupants, 'riders'));
    expect(slot.booked).toBeLessThanOrEqual(slot.capacity);
  }
}

function expectNoDoubleBookedInstructor({ slots, provider }) {
  const occupiedSlots = slots.filter(({ booked }) => booked > 0);
  for (const slot of occupiedSlots) {
    const concurrentSlots = occupiedSlots.filter(({ start, end }) => start <= slot.start && slot.start < end);
    expect(concurrentSlots.length).toBeLessThanOrEqual(provider.instructorCount);
  }
}

/** Checks the server's records, because the fake gateway would itself reject an excessive refund. */
function expectRefundsWithinPayments({ backend, refunds }) {
  for (const payment of backend.paymentGateway.listPayments()) {
    expect(sumRefunds(refunds, 'paymentRef', payment.paymentRef)).toBeLessThanOrEqual(getCapturedEgp(payment));
  }
}

function expectBookingsToShowRefunds({ bookings, refunds }) {
  for (const booking of bookings) expect(booking.refundEgp).toBe(sumRefunds(refunds, 'bookingId', booking.id));
}

function expectConfirmedBookingsToBePaid({ backend, bookings }) {
  for (const { paymentRef, depositEgp } of bookings.filter(({ confirmedAt }) => confirmedAt)) {
    const expectedPayment = expect.objectContaining({ paymentRef, status: 'succeeded', amountEgp: depositEgp });
    expect(backend.paymentGateway.listPayments()).toContainEqual(expectedPayment);
  }
}

/** The invariants that hold after every step. `context` is the fixture with its current state. */
export function expectStepInvariants(context) {
  expectSeatsToMatchBookings(context);
  expectNoDoubleBookedInstructor(context);
  expectRefundsWithinPayments(context);
  expectBookingsToShowRefunds(context);
  expectConfirmedBookingsToBePaid(context);
}

function listValidRefundAmounts(booking, capturedEgp) {
  if (!booking || booking.status === 'cancelled_pro') return [capturedEgp];
  return booking.status === 'cancelled_rider' ? [0, Math.ceil(capturedEgp / 2), capturedEgp] : [0];
}

function expectPaymentsToBeBookedOrRefunded({ backend: { paymentGateway }, bookings, refunds }) {
  for (const payment of paymentGateway.listPayments()) {
    const booking = bookings.find(({ paymentRef }) => paymentRef === payment.paymentRef);
    const refundedEgp = sumField(paymentGateway.listRefunds(payment.paymentRef), 'amountEgp');
    expect(listValidRefundAmounts(booking, getCapturedEgp(payment))).toContain(refundedEgp);
    expect(refundedEgp).toBe(sumRefunds(refunds, 'paymentRef', payment.paymentRef));
  }
  expect(bookings.filter(({ refundStatus }) => refundStatus === 'pending')).toEqual([]);
}

/** Today's entry changes with the clock alone, so only later dates are comparable. */
function getFutureOpenDates(listings, today) {
  const entries = listings
    .flatMap((listing) => Object.entries(listing.offers))
    .flatMap(([offerId, { openDates }]) =>
      Object.entries(openDates)
        .filter(([date]) => date > today)
        .map(([date, availability]) => [`${offerId}/${date}`, availability]),
    );
  return Object.fromEntries(entries);
}

async function expectListingsToEqualRebuild({ backend, provider }) {
  const { storedListings, listings } = await computeListings(backend, null, { providerId: provider.id });
  const today = getCoastDate(backend.clock.getNow());
  expect(getFutureOpenDates(storedListings, today)).toEqual(getFutureOpenDates(listings, today));
}

async function expectSummariesToMatchBookings({ backend, bookings }) {
  const summaries = await backend.listDocuments('monthlySummaries');
  const attendedBookings = bookings.filter(({ status }) => ATTENDED_STATUSES.includes(status));
  const paidBookings = attendedBookings.filter(({ cashReceived }) => cashReceived);
  const unpaidBookings = attendedBookings.filter(({ cashReceived }) => !cashReceived);
  expect(sumField(summaries, 'sessionCount')).toBe(attendedBookings.length);
  expect(sumField(summaries, 'cashReceivedEgp')).toBe(sumField(paidBookings, 'cashDueEgp'));
  expect(sumField(summaries, 'cashOutstandingEgp')).toBe(sumField(unpaidBookings, 'cashDueEgp'));
}

/** The invariants that hold once the gateway works and the jobs have run. */
export async function expectSettledInvariants(context) {
  expectStepInvariants(context);
  expectPaymentsToBeBookedOrRefunded(context);
  await expectListingsToEqualRebuild(context);
  await expectSummariesToMatchBookings(context);
}
