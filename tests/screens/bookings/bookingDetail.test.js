import { screen } from '@testing-library/react-native';

import { BookingDetailScreen } from '../../../app/bookings/BookingDetailScreen';
import { buildBooking, buildCheckInCredential } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';

const TWO_DAYS_BEFORE = new Date('2027-03-14T08:00:00Z');
const ONE_HOUR_BEFORE = new Date('2027-03-16T07:00:00Z');
const TWO_DAYS_AFTER = new Date('2027-03-18T08:00:00Z');

const queryButton = (name) => screen.queryByRole('button', { name });

function renderDetail({ booking, queries, ...options } = {}) {
  return renderScreen(BookingDetailScreen, {
    params: { bookingId: 'booking-1' },
    queries: {
      getBooking: buildBooking({ riders: 2, ...booking }),
      listCheckInCredentials: [buildCheckInCredential()],
      ...queries,
    },
    ...options,
  });
}

describe('without a booking', () => {
  test('shows a skeleton while it loads', async () => {
    await renderDetail({ queries: { getBooking: undefined } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test.each([
    ['a failed query', { queries: { getBooking: { reason: 'unknown' } } }, 'We could not load this'],
    ["someone else's booking", { queries: { getBooking: { reason: 'not_allowed' } } }, 'We cannot show this booking'],
    ["a guest's link", { role: null }, 'Sign in to see your bookings'],
    ['an uncached booking offline', { isOffline: true, queries: { getBooking: undefined } }, 'No connection'],
  ])('explains %s', async (_, options, expectedText) => {
    await renderDetail(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('for the rider', () => {
  test('shows the QR code, the check-in code and the cash due', async () => {
    await renderDetail();

    expect(screen.getByRole('img', { name: 'Check-in QR code' })).toBeOnTheScreen();
    expect(screen.getByText('K7M 4QX')).toBeOnTheScreen();
    expect(screen.getByText('EGP 4,800')).toBeOnTheScreen();
  });

  test('opens the meeting point in a map app where no map can be mounted', async () => {
    const { device } = await renderDetail({ device: { isMapAvailable: false } });

    await pressControl('Open map');

    expect(screen.queryByTestId('MapView')).toBeNull();
    expect(device.openMap).toHaveBeenCalledWith({ lat: 28.478, lng: 34.508, label: 'Meeting point' });
  });

  test('shows the coordinates when no map app opens', async () => {
    await renderDetail({ device: { openMap: () => Promise.reject(new Error('no handler for the geo: URI')) } });

    await pressControl('Open map');

    expect(screen.getByText(/28\.47800, 34\.50800/)).toBeOnTheScreen();
  });

  test.each(['Message', 'Request move', 'Cancel booking'])('disables %s offline', async (name) => {
    await renderDetail({ isOffline: true });

    expect(queryButton(name)).toBeDisabled();
  });

  test.each([
    [{ status: 'held' }, 'Not booked yet', 'Pay deposit • EGP 1,200'],
    [{ status: 'confirmed' }, 'Not checked in', 'Report a problem'],
    [{ status: 'checked_in' }, 'You are checked in', 'Message'],
    [{ status: 'completed' }, 'Session completed', 'Write a review'],
    [{ status: 'no_show' }, 'Marked as a no-show', 'Report a problem'],
    [{ status: 'expired' }, 'Your hold has ended', 'Book another day'],
    [{ status: 'cancelled_rider', refundEgp: 600, refundStatus: 'pending' }, 'Refund pending', 'Book another day'],
    [{ status: 'cancelled_pro', refundEgp: 1200, refundStatus: 'issued' }, 'Refund issued', 'Book another day'],
    [{ status: 'cancelled_pro', cancelReason: 'weather' }, 'Called off for bad weather', 'Book another day'],
  ])('shows %j as "%s" with the action %s and no QR code', async (booking, expectedText, expectedAction) => {
    await renderDetail({ booking, now: TWO_DAYS_AFTER });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryButton(expectedAction)).toBeEnabled();
    expect(screen.queryByLabelText('Check-in QR code')).toBeNull();
  });

  test.each([
    ['cancelled', { status: 'cancelled_rider' }],
    ['reviewed', { status: 'completed', isReviewed: true }],
    [
      "deleted provider's",
      { status: 'completed', providerId: null, providerName: null, offerTitle: null, meetingPoint: null },
    ],
  ])('offers no review of a %s booking', async (_, booking) => {
    await renderDetail({ booking, now: TWO_DAYS_AFTER });

    expect(screen.getByText('Tue 16 Mar, 10:00')).toBeOnTheScreen();
    expect(queryButton('Write a review')).toBeNull();
  });

  test('shows the half refund of a moderate booking 48 hours ahead with its deadline', async () => {
    await renderDetail({ now: TWO_DAYS_BEFORE });

    await pressControl('Cancel booking');

    expect(screen.getByText('50% of your deposit, to your card')).toBeOnTheScreen();
    expect(screen.getByText('Until Mon 15 Mar, 10:00')).toBeOnTheScreen();
  });

  test('cancels for the refund shown', async () => {
    const { api } = await renderDetail({ now: TWO_DAYS_BEFORE });

    await pressControl('Cancel booking');
    await pressControl('Cancel and refund EGP 600');

    expect(api.callFunction).toHaveBeenCalledWith('cancelBooking', { bookingId: 'booking-1', expectedRefundEgp: 600 });
  });

  test("shows the server's refund after refund_changed", async () => {
    await renderDetail({ functions: { cancelBooking: { reason: 'refund_changed', details: { refundEgp: 0 } } } });

    await pressControl('Cancel booking');
    await pressControl('Cancel and refund EGP 1,200');

    expect(screen.getByText(/The refund has just changed/)).toBeOnTheScreen();
    expect(queryButton('Cancel without a refund')).toBeEnabled();
  });

  test('offers a full refund one hour ahead once the provider is rejected', async () => {
    await renderDetail({ booking: { isProviderRejected: true }, now: ONE_HOUR_BEFORE });

    await pressControl('Cancel booking');

    expect(queryButton('Cancel and refund EGP 1,200')).toBeEnabled();
  });

  test('withdraws a pending move request', async () => {
    const request = {
      id: 'request-1',
      newStart: TWO_DAYS_AFTER,
      expiresAt: TWO_DAYS_BEFORE,
      newOfferTitle: 'First flights',
      newTotalEgp: 6000,
    };
    const { api } = await renderDetail({
      booking: { pendingRescheduleRequestId: 'request-1' },
      queries: { getRescheduleRequest: request },
    });
    expect(screen.getByText('Thu 18 Mar, 10:00')).toBeOnTheScreen();

    await pressControl('Withdraw request');

    expect(api.callFunction).toHaveBeenCalledWith('withdrawReschedule', { rescheduleRequestId: 'request-1' });
  });
});

describe('for the professional', () => {
  test("shows the rider and the cash to collect, and never the rider's code", async () => {
    await renderDetail({ role: 'pro' });

    expect(screen.getByText('Lena Vogel')).toBeOnTheScreen();
    expect(screen.getByText('Collect in cash')).toBeOnTheScreen();
    expect(screen.queryByText('K7M 4QX')).toBeNull();
  });

  test('opens the scanner inside the scan window', async () => {
    const { onNavigate } = await renderDetail({ role: 'pro', now: ONE_HOUR_BEFORE });

    await pressControl('Check in');

    expect(onNavigate).toHaveBeenCalledWith('Scanner', undefined);
  });

  test('records the cash of a checked-in booking', async () => {
    const { api } = await renderDetail({ role: 'pro', booking: { status: 'checked_in' }, now: ONE_HOUR_BEFORE });

    await pressControl('Cash received • EGP 4,800');

    expect(api.callFunction).toHaveBeenCalledWith('recordCashReceived', { bookingId: 'booking-1' });
  });

  test('cancels with a full refund one hour ahead', async () => {
    const { api } = await renderDetail({ role: 'pro', now: ONE_HOUR_BEFORE });

    await pressControl('Cancel booking');
    await pressControl('Cancel and refund EGP 1,200');

    expect(api.callFunction).toHaveBeenCalledWith('cancelBooking', { bookingId: 'booking-1', expectedRefundEgp: 1200 });
  });
});
