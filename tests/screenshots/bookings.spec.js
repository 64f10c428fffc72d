import { buildHold } from '../screens/checkout/fixtures.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { buildBooking, buildCheckInCredential, NOW } from '../support/builders.js';

const LONG_NAME = 'Internationale Kitesurfschule und Wassersportstation am Nordstrand von Safaga 24';

function captureList(state, screen) {
  captureScreen(`bookings-list-${state}`, { login: 'rider', route: ['Tabs', { screen: 'Bookings' }], ...screen });
}

captureList('upcoming', { isMainScreen: true });
captureList('past', { interact: ({ page, t }) => page.getByText(t('bookings.tabs.past'), { exact: true }).click() });
captureList('empty', { login: 'new-rider' });
captureList('guest', { login: null });
captureList('loading', { queries: { listCurrentBookings: 'pending' } });
captureList('error', { queries: { listCurrentBookings: { reason: 'unknown' } } });
captureList('offline', { isOffline: true });

function captureSeededDetail(state, bookingName, screen) {
  captureScreen(`bookings-detail-${state}`, {
    login: 'rider',
    route: ({ bookingIds }) => ['BookingDetail', { bookingId: bookingIds[bookingName] }],
    ...screen,
  });
}

function captureStubbedDetail(state, booking, screen) {
  captureScreen(`bookings-detail-${state}`, {
    login: 'new-rider',
    now: NOW,
    route: ['BookingDetail', { bookingId: 'booking-1' }],
    queries: { getBooking: booking, listCheckInCredentials: [buildCheckInCredential()] },
    ...screen,
  });
}

const openCancelSheet = ({ page, t }) => page.getByRole('button', { name: t('bookings.actions.cancel') }).click();

captureSeededDetail('confirmed', 'confirmed', { isMainScreen: true });
captureSeededDetail('terms', 'confirmed', {
  interact: ({ page, t }) =>
    page.getByRole('button', { name: t('bookings.actions.bookAgain') }).scrollIntoViewIfNeeded(),
});
captureSeededDetail('offline', 'confirmed', { isOffline: true });
captureSeededDetail('pending-move', 'pendingMove');
captureSeededDetail('checked-in', 'checkedIn');
captureSeededDetail('completed', 'completed');
captureSeededDetail('reviewed', 'reviewed');
captureSeededDetail('no-show', 'noShow');
captureSeededDetail('not-checked-in', 'unscanned');
captureSeededDetail('weather', 'weather');
captureSeededDetail('cancelled-rider', 'pendingRefund');
captureSeededDetail('cancelled-pro', 'cancelledPro');
captureSeededDetail('expired', 'expired');
captureSeededDetail('not-allowed', 'scannableOtherRider');
captureSeededDetail('guest', 'confirmed', { login: null });
captureSeededDetail('cancel-half-refund', 'halfRefund', { interact: openCancelSheet, isMainScreen: true });
captureStubbedDetail('cancel-no-refund', buildBooking({ policy: 'strict' }), { interact: openCancelSheet });
captureStubbedDetail('held', buildHold());
captureStubbedDetail('loading', 'pending');
captureStubbedDetail('error', { reason: 'unknown' });
captureStubbedDetail('provider-rejected', buildBooking({ isProviderRejected: true }));
captureStubbedDetail(
  'provider-deleted',
  buildBooking({
    status: 'completed',
    cashReceived: true,
    providerId: null,
    providerName: null,
    offerTitle: null,
    meetingPoint: null,
  }),
);
captureStubbedDetail(
  'worst-case',
  buildBooking({ providerName: LONG_NAME, offerTitle: LONG_NAME, priceEgp: 200_000, riders: 20 }),
);

captureSeededDetail('pro-scannable', 'scannable', { login: 'pro', isMainScreen: true });
captureSeededDetail('pro-checked-in', 'checkedIn', { login: 'pro' });
captureSeededDetail('pro-attendance', 'unscanned', { login: 'pro' });
captureSeededDetail('pro-move-request', 'pendingMove', { login: 'pro' });
captureSeededDetail('pro-cancel', 'tomorrow', { login: 'pro', interact: openCancelSheet });

function captureReview(state, bookingName, screen) {
  captureScreen(`bookings-review-${state}`, {
    login: 'rider',
    route: ({ bookingIds }) => ['ReviewForm', { bookingId: bookingIds[bookingName] }],
    ...screen,
  });
}

captureReview('blank', 'completed', { isMainScreen: true });
captureReview('too-long', 'completed', {
  async interact({ page, t }) {
    await page.getByRole('radio').last().click();
    await page.getByLabel(t('reviews.textLabel')).fill('Calm, clear and very patient. '.repeat(34));
    await page.getByLabel(t('reviews.textLabel')).blur();
  },
});
captureReview('offline', 'completed', { isOffline: true });
captureReview('published', 'reviewed');
captureReview('closed', 'cancelledRider');
