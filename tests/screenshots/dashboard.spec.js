import {
  DASHBOARD_QUERIES,
  MORNING_BOOKING,
  QR_PAYLOAD,
  RESCHEDULE_REQUEST,
  SESSION_MORNING,
  WEATHER_QUERIES,
} from '../screens/dashboard/fixtures.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { buildBooking, buildProvider, buildReview } from '../support/builders.js';

const FAILURE = { reason: 'unknown' };
const LONG_TITLE = 'Internationale Kitesurfschule und Wassersportstation am Nordstrand von Safaga 24';
const LARGEST_BOOKING = buildBooking({
  riderName: 'Maximiliane-Alexandrina von Hohenzollern',
  offerTitle: LONG_TITLE,
  riders: 20,
  priceEgp: 200_000,
});

/** Returns a `captureScreen` for the states of one screen, which merges each state's `queries` into the defaults. */
function createCapturer(screenName, defaults) {
  return (state, screen) =>
    captureScreen(`dashboard-${screenName}-${state}`, {
      login: 'pro',
      ...defaults,
      ...screen,
      queries: { ...defaults.queries, ...screen?.queries },
    });
}

function clickButton({ page, t }, key, params) {
  return page
    .getByRole('button', { name: t(key, params) })
    .first()
    .click();
}

async function scrollToEnd({ page }) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
}

captureScreen('dashboard-today-seeded', { login: 'pro' });
captureScreen('dashboard-today-newcomer', { login: 'new-pro' });
captureScreen('dashboard-today-pending', { login: 'pending-pro' });
captureScreen('dashboard-today-rejected', { login: 'rejected-pro' });

const captureToday = createCapturer('today', { now: SESSION_MORNING, queries: DASHBOARD_QUERIES });
const CHANGED_TERMS = {
  listPendingRescheduleRequests: [{ ...RESCHEDULE_REQUEST, newOfferTitle: LONG_TITLE, newTotalEgp: 200_000 }],
};
captureToday('verified', { isMainScreen: true });
captureToday('coming-days', { interact: scrollToEnd });
captureToday('empty', {
  queries: { listProviderSessions: [], listPendingRescheduleRequests: [], listUnscannedBookings: [] },
});
captureToday('rejected-with-bookings', {
  queries: {
    getProvider: buildProvider({ verificationStatus: 'rejected', rejectionReason: 'The certificate was withdrawn.' }),
  },
});
captureToday('worst-case', { queries: { ...CHANGED_TERMS, listProviderSessions: [LARGEST_BOOKING] } });
captureToday('loading', { queries: { listProviderSessions: 'pending' } });
captureToday('error', { queries: { listProviderSessions: FAILURE } });
captureToday('offline', { isOffline: true });
captureToday('accept-move', {
  queries: CHANGED_TERMS,
  interact: (context) => clickButton(context, 'dashboard.move.accept'),
});
captureToday('decline-move', { interact: (context) => clickButton(context, 'dashboard.move.decline') });
captureToday('no-show', { interact: (context) => clickButton(context, 'checkIn.attendance.noShow') });

function scanTicket({ page }) {
  return page.evaluate((payload) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', payload);
    window.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, QR_PAYLOAD);
}

const captureScanner = createCapturer('scanner', {
  route: ['Scanner'],
  queries: { getBooking: MORNING_BOOKING },
  functions: { scanCheckIn: { bookingId: 'booking-1' } },
});
captureScanner('camera', { isMainScreen: true });
captureScanner('checked-in', { interact: scanTicket });
captureScanner('cash-received', {
  queries: { getBooking: { ...LARGEST_BOOKING, cashReceived: true } },
  interact: scanTicket,
});
captureScanner('too-early', {
  functions: { scanCheckIn: { reason: 'scan_too_early', details: { opensAt: '2027-03-16T06:00:00.000Z' } } },
  interact: scanTicket,
});
captureScanner('network-error', { functions: { scanCheckIn: { reason: 'offline' } }, interact: scanTicket });
captureScanner('wrong-code', {
  functions: { scanCheckIn: { reason: 'unknown_check_in_code' } },
  async interact({ page, t }) {
    await clickButton({ page, t }, 'checkIn.enterCode');
    await page.getByLabel(t('checkIn.code.label')).fill('K7M 4QX');
    await page.keyboard.press('Enter');
  },
});
captureScanner('offline', { isOffline: true });
for (const status of ['undetermined', 'denied', 'blocked']) {
  captureScanner(`permission-${status}`, {
    setUp: ({ page }) => page.evaluate((value) => localStorage.setItem('cameraPermission', value), status),
  });
}

function selectWholeDay({ page, t }) {
  return page.getByRole('checkbox', { name: t('dashboard.weather.wholeDay') }).click();
}

async function openWeatherConfirmation(context) {
  await selectWholeDay(context);
  await clickButton(context, 'dashboard.weather.callOffSlots', { count: 2 });
}

const captureWeather = createCapturer('weather', {
  route: ['WeatherCall', { date: '2027-03-16' }],
  now: SESSION_MORNING,
  queries: WEATHER_QUERIES,
  functions: { declareBadWeather: {} },
});
captureWeather('selected', { isMainScreen: true, interact: selectWholeDay });
captureWeather('day-picker', {
  interact: ({ page }) => page.getByRole('button', { name: 'Tuesday 16 March' }).click(),
});
captureWeather('confirmation', { interact: openWeatherConfirmation });
captureWeather('done', {
  async interact(context) {
    await openWeatherConfirmation(context);
    await clickButton(context, 'dashboard.weather.confirm', { amount: 'EGP 1,920' });
  },
});
captureWeather('empty', { queries: { listSlots: [] } });
captureWeather('loading', { queries: { listSlots: 'pending' } });
captureWeather('error', { queries: { listSlots: FAILURE } });
captureWeather('offline', { isOffline: true });

const captureHistory = createCapturer('history', { route: ['SessionHistory'] });
captureHistory('populated');
captureHistory('empty', { login: 'new-pro' });
captureHistory('loading', { queries: { listPastSessions: 'pending', getMonthlySummary: 'pending' } });
captureHistory('error', { queries: { listPastSessions: FAILURE, getMonthlySummary: FAILURE } });
captureHistory('offline', { isOffline: true });

const captureReviews = createCapturer('reviews', { route: ['ProviderReviews'] });
captureReviews('populated');
captureReviews('reply', {
  queries: { listReviews: [buildReview({ text: 'Steady wind and a calm coach. '.repeat(33) })] },
  interact: (context) => clickButton(context, 'dashboard.reviews.reply'),
});
captureReviews('empty', { login: 'new-pro' });
captureReviews('loading', { queries: { listReviews: 'pending' } });
captureReviews('error', { queries: { listReviews: FAILURE } });
captureReviews('offline', { isOffline: true });
