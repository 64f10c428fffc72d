import { fireEvent, screen } from '@testing-library/react-native';

import { BookingCacheSync } from '../../../app/bookings/BookingCacheSync';
import { BookingDetailScreen } from '../../../app/bookings/BookingDetailScreen';
import { BookingsScreen } from '../../../app/bookings/BookingsScreen';
import { NextBookingCard } from '../../../app/bookings/NextBookingCard';
import { buildBooking, buildCheckInCredential } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';

// FlatList updates its render window from a timer, which would fire outside act().
jest.useFakeTimers();

const CONFIRMED_BOOKING = buildBooking();
const CANCELLED_BOOKING = buildBooking({ id: 'booking-2', offerTitle: 'Jump clinic', status: 'cancelled_rider' });
const UNSCANNED_BOOKING = buildBooking({
  id: 'booking-3',
  offerTitle: 'Water starts',
  start: new Date('2027-03-09T08:00:00Z'),
});
const COMPLETED_BOOKING = buildBooking({
  id: 'booking-4',
  offerTitle: 'Downwinder',
  status: 'completed',
  start: new Date('2027-03-01T08:00:00Z'),
});

const RIDER_QUERIES = {
  listCurrentBookings: [UNSCANNED_BOOKING, CANCELLED_BOOKING, CONFIRMED_BOOKING],
  listEarlierBookings: [COMPLETED_BOOKING],
  listCheckInCredentials: [buildCheckInCredential()],
};

function listOfferTitles() {
  return screen
    .getAllByText(/^(First flights|Jump clinic|Water starts|Downwinder)$/)
    .map(({ props }) => props.children);
}

describe('BookingsScreen', () => {
  test('shows a skeleton while the bookings load', async () => {
    await renderScreen(BookingsScreen);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test.each([
    ['a new rider', { queries: { listCurrentBookings: [], listEarlierBookings: [] } }, 'No bookings yet'],
    [
      'a rider with only past bookings',
      { queries: { ...RIDER_QUERIES, listCurrentBookings: [] } },
      'Nothing coming up',
    ],
    ['a guest', { role: null }, 'Sign in to see your bookings'],
    ['a failed query', { queries: { listCurrentBookings: { reason: 'unknown' } } }, 'We could not load this'],
    ['an empty cache offline', { isOffline: true }, 'No connection'],
  ])('explains the state for %s', async (_, options, expectedText) => {
    await renderScreen(BookingsScreen, options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lists only bookings that are still to attend under Upcoming', async () => {
    await renderScreen(BookingsScreen, { queries: RIDER_QUERIES });

    expect(listOfferTitles()).toEqual(['First flights']);
  });

  test('lists cancelled, unscanned and completed bookings under Past, latest first', async () => {
    await renderScreen(BookingsScreen, { queries: RIDER_QUERIES });

    fireEvent.press(screen.getByText('Past'));

    expect(listOfferTitles()).toEqual(['Jump clinic', 'Water starts', 'Downwinder']);
  });

  test('opens the detail of a booking', async () => {
    const { onNavigate } = await renderScreen(BookingsScreen, { queries: RIDER_QUERIES });

    fireEvent.press(screen.getByText('First flights'));

    expect(onNavigate).toHaveBeenCalledWith('BookingDetail', { bookingId: 'booking-1' });
  });
});

describe('NextBookingCard', () => {
  test('opens the ticket of the next confirmed booking', async () => {
    const { onNavigate } = await renderScreen(NextBookingCard, { queries: RIDER_QUERIES });

    fireEvent.press(screen.getByText('Your next session'));

    expect(onNavigate).toHaveBeenCalledWith('BookingDetail', { bookingId: 'booking-1' });
  });

  test('resumes the payment of an unpaid hold', async () => {
    const { onNavigate } = await renderScreen(NextBookingCard, {
      queries: { listCurrentBookings: [buildBooking({ status: 'held' })] },
    });

    fireEvent.press(screen.getByText('Finish your booking'));

    expect(onNavigate).toHaveBeenCalledWith('Payment', { bookingId: 'booking-1' });
  });

  test('renders nothing without an upcoming booking', async () => {
    await renderScreen(NextBookingCard, { queries: { listCurrentBookings: [CANCELLED_BOOKING] } });

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('BookingCacheSync', () => {
  /** Syncs once, then starts a new app on the same files six days later, offline and with no query answered. */
  async function openDetailAfterColdStart({ role, queries, bookingId }) {
    const { device } = await renderScreen(BookingCacheSync, { role, queries });
    screen.unmount();
    await renderScreen(BookingDetailScreen, {
      role,
      params: { bookingId },
      now: new Date('2027-03-16T07:00:00Z'),
      isOffline: true,
      device: { fileStorage: device.fileStorage },
    });
  }

  test('makes a ticket that was never opened available offline', async () => {
    await openDetailAfterColdStart({ role: 'rider', queries: RIDER_QUERIES, bookingId: 'booking-1' });

    expect(screen.getByLabelText('Check-in QR code')).toBeOnTheScreen();
    expect(screen.getByText('K7M 4QX')).toBeOnTheScreen();
    expect(screen.getByText('EGP 2,400')).toBeOnTheScreen();
    expect(screen.getByText('North beach, by the blue container')).toBeOnTheScreen();
  });

  test('makes a past booking available offline', async () => {
    await openDetailAfterColdStart({ role: 'rider', queries: RIDER_QUERIES, bookingId: 'booking-4' });

    expect(screen.getByText('Session completed')).toBeOnTheScreen();
  });

  test("makes a professional's session available offline", async () => {
    await openDetailAfterColdStart({
      role: 'pro',
      queries: { listProviderSessions: [CONFIRMED_BOOKING] },
      bookingId: 'booking-1',
    });

    expect(screen.getByText('Lena Vogel')).toBeOnTheScreen();
  });

  test.each([
    ['loads another page of sessions when the page ends tomorrow', '2027-03-11T08:00:00Z', 1],
    ['loads no further page of sessions when the page ends after tomorrow', '2027-03-12T08:00:00Z', 0],
  ])('%s', async (_, lastStart, expectedCallCount) => {
    const { api } = await renderScreen(BookingCacheSync, { role: 'pro' });
    const loadMore = api.emitFullPage('listProviderSessions', [buildBooking({ start: new Date(lastStart) })]);

    expect(loadMore).toHaveBeenCalledTimes(expectedCallCount);
  });
});
