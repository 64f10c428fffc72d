import { act, screen } from '@testing-library/react-native';

import { DashboardScreen } from '../../../app/pro/dashboard/DashboardScreen';
import { buildProvider } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';
import { AFTERNOON_BOOKING, DASHBOARD_QUERIES, MORNING_BOOKING, RESCHEDULE_REQUEST, SESSION_MORNING } from './fixtures';

// FlatList renders in batches on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

const NO_BOOKINGS = { listProviderSessions: [], listPendingRescheduleRequests: [], listUnscannedBookings: [] };

function renderDashboard(queries, options) {
  return renderScreen(DashboardScreen, {
    role: 'pro',
    now: SESSION_MORNING,
    queries: { ...DASHBOARD_QUERIES, ...queries },
    ...options,
  });
}

function renderNewcomer(providerFields) {
  return renderDashboard({
    ...NO_BOOKINGS,
    findAnyOffer: [],
    findAnySlot: [],
    getProvider: buildProvider({ certificate: null, ...providerFields }),
  });
}

function renderRequest(requestFields, options) {
  return renderDashboard({ listPendingRescheduleRequests: [{ ...RESCHEDULE_REQUEST, ...requestFields }] }, options);
}

describe('states', () => {
  test('shows a skeleton while the sessions load', async () => {
    await renderDashboard({ listProviderSessions: undefined });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each([
    ['unknown', /Something went wrong/],
    ['not_allowed', /no longer available to you/],
  ])('explains a load that fails with %s', async (reason, message) => {
    await renderDashboard({ listProviderSessions: { reason } });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('keeps the sessions when only the move requests fail to load', async () => {
    await renderDashboard({ listPendingRescheduleRequests: { reason: 'unknown' } });
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByText('Lena • 2 riders')).toBeOnTheScreen();
  });

  test('shows the empty state without bookings', async () => {
    await renderDashboard(NO_BOOKINGS);
    expect(screen.getByText('No sessions today')).toBeOnTheScreen();
  });

  test('keeps the sessions when offline', async () => {
    const { device } = await renderDashboard();
    await act(async () => device.network.setConnected(false));
    expect(screen.getByText('Lena • 2 riders')).toBeOnTheScreen();
  });

  test.each(['Check in', 'Weather call', 'Accept', 'Decline', 'No-show', 'Yes, they came'])(
    'disables "%s" offline',
    async (name) => {
      await renderDashboard({}, { isOffline: true });
      expect(screen.getByLabelText(name)).toBeDisabled();
    },
  );

  test.each([
    ['Notices', 'Notices', undefined],
    ['Weather call', 'WeatherCall', { date: '2027-03-16' }],
    [/Past sessions/, 'SessionHistory', undefined],
    [/Your reviews/, 'ProviderReviews', undefined],
    [/Jonas • 1 rider/, 'BookingDetail', { bookingId: 'booking-3' }],
  ])('%s opens %s', async (name, routeName, params) => {
    const { onNavigate } = await renderDashboard();
    await pressControl(name);
    expect(onNavigate).toHaveBeenCalledWith(routeName, params);
  });
});

describe('setup', () => {
  test('locks the slots step for a newcomer', async () => {
    await renderNewcomer({ verificationStatus: 'none', spots: [], languages: [] });
    expect(screen.getByLabelText('0 of 4 done')).toBeOnTheScreen();
    expect(screen.getByText('Available once you are verified and have an offer')).toBeOnTheScreen();
  });

  test('says that pending documents are being checked', async () => {
    await renderNewcomer({ verificationStatus: 'pending' });
    expect(screen.getByText(/We are checking your documents/)).toBeOnTheScreen();
  });

  test('keeps the checklist until a verified provider has a slot', async () => {
    const { api } = await renderDashboard({ findAnySlot: [] });
    expect(screen.getByLabelText('3 of 4 done')).toBeOnTheScreen();
    await act(async () => api.emitQueryResult('findAnySlot', DASHBOARD_QUERIES.findAnySlot));
    expect(screen.queryByText('Add your first sessions')).toBeNull();
  });

  test('shows a rejected provider the reason and their existing bookings', async () => {
    await renderDashboard({
      getProvider: buildProvider({ verificationStatus: 'rejected', rejectionReason: 'Expired.' }),
    });
    expect(screen.getByText('Expired.')).toBeOnTheScreen();
    expect(screen.getByText('Omar • 1 rider')).toBeOnTheScreen();
  });
});

test.each([
  ['7,680', {}],
  ['2,880', { cashReceived: true }],
  ['2,880', { status: 'no_show' }],
])("today's cash to collect is %s when the first booking has %j", async (expectedAmount, fields) => {
  await renderDashboard({ listProviderSessions: [{ ...MORNING_BOOKING, ...fields }, AFTERNOON_BOOKING] });
  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

describe('move requests', () => {
  test.each([
    ['2027-03-17T14:45:00Z', /31 h left/],
    ['2027-03-16T07:50:00Z', /20 min left/],
  ])('a request that expires at %s shows %s', async (expiresAt, expectedText) => {
    await renderRequest({ expiresAt: new Date(expiresAt) });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('hides an expired request', async () => {
    await renderRequest({ expiresAt: new Date('2027-03-16T07:29:59Z') });
    expect(screen.queryByText('Jonas asks to move')).toBeNull();
  });

  test('shows a change of offer and cash', async () => {
    await renderRequest({ newOfferTitle: 'Upwind', newTotalEgp: 3600 });
    expect(screen.getByText('New lesson: Upwind')).toBeOnTheScreen();
    expect(screen.getByText('You would collect EGP 3,000 in cash instead of EGP 2,400.')).toBeOnTheScreen();
  });

  test('warns that a move to a later day restores a refund', async () => {
    await renderRequest();
    await pressControl('Accept');
    expect(screen.getByText(/100% of the deposit back instead of 50%/)).toBeOnTheScreen();
  });

  test('does not warn about a move that keeps the refund', async () => {
    await renderRequest({ newStart: new Date('2027-03-18T11:00:00Z') });
    await pressControl('Accept');
    expect(screen.queryByText(/restores a refund/)).toBeNull();
  });

  test.each([
    ['Accept', 'Move the session', 'acceptReschedule'],
    ['Decline', 'Decline the request', 'declineReschedule'],
  ])('%s, then %s, calls %s', async (answer, confirmation, functionName) => {
    const { api } = await renderRequest();
    await pressControl(answer);
    await pressControl(confirmation);
    expect(api.callFunction.mock.calls).toEqual([[functionName, { rescheduleRequestId: 'request-1' }]]);
  });

  test('tells the provider to decline when the new time is full', async () => {
    await renderRequest({}, { functions: { acceptReschedule: { reason: 'slot_full' } } });
    await pressControl('Accept');
    await pressControl('Move the session');
    expect(screen.getByText(/The new time is no longer open/)).toBeOnTheScreen();
  });
});

describe('attendance', () => {
  test.each([
    ['2027-03-16T14:00:00Z', 0],
    ['2027-03-16T14:00:01Z', 1],
  ])("at %s shows %i questions about today's 13:00 booking", async (now, expectedCount) => {
    await renderDashboard({}, { now: new Date(now) });
    expect(screen.queryAllByText('Did Omar come?')).toHaveLength(expectedCount);
  });

  test('records that the rider came', async () => {
    const { api } = await renderDashboard();
    await pressControl('Yes, they came');
    expect(api.callFunction.mock.calls).toEqual([['recordAttendance', { bookingId: 'booking-4', attended: true }]]);
  });

  test('records a no-show after a confirmation', async () => {
    const { api } = await renderDashboard();
    await pressControl('No-show');
    await pressControl('Record no-show');
    expect(api.callFunction.mock.calls).toEqual([['recordAttendance', { bookingId: 'booking-4', attended: false }]]);
  });
});
