import { act, screen } from '@testing-library/react-native';

import { WeatherCallScreen } from '../../../app/pro/weather/WeatherCallScreen';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';
import { AFTERNOON_BOOKING, MORNING_BOOKING, SESSION_MORNING, WEATHER_QUERIES } from './fixtures';

jest.useFakeTimers();

function renderWeatherCall(queries, options) {
  return renderScreen(WeatherCallScreen, {
    role: 'pro',
    now: SESSION_MORNING,
    params: { date: '2027-03-16' },
    queries: { ...WEATHER_QUERIES, ...queries },
    ...options,
  });
}

async function callOffWholeDay() {
  await pressControl(/Whole day/, 'checkbox');
  await pressControl('Call off 2 sessions');
  await pressControl('Call off and refund EGP 1,920');
}

test('shows a skeleton while the slots load', async () => {
  await renderWeatherCall({ listSlots: undefined });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [[], 'Nothing to call off'],
  [{ reason: 'unknown' }, /Something went wrong/],
  [{ reason: 'not_allowed' }, /no longer available to you/],
])('the slots result %j shows %s', async (listSlots, expectedText) => {
  await renderWeatherCall({ listSlots });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('starts with nothing selected', async () => {
  await renderWeatherCall();
  expect(screen.getByLabelText('Call off')).toBeDisabled();
});

test('disables the call while offline', async () => {
  await renderWeatherCall({}, { isOffline: true });
  await pressControl(/Whole day/, 'checkbox');
  expect(screen.getByLabelText('Call off 2 sessions')).toBeDisabled();
});

test('calls off the open slots of the whole day in one call', async () => {
  const { api } = await renderWeatherCall();
  await callOffWholeDay();
  expect(api.callFunction.mock.calls).toEqual([
    ['declareBadWeather', { slotIds: [MORNING_BOOKING.slotId, AFTERNOON_BOOKING.slotId] }],
  ]);
  expect(screen.getByText('2 sessions called off')).toBeOnTheScreen();
});

test('totals only the selected slots', async () => {
  await renderWeatherCall();
  await pressControl(/13:00/, 'checkbox');
  expect(screen.getByText('1 rider gets EGP 720 back')).toBeOnTheScreen();
});

test.each([
  [{ cashReceived: true }, 'Cannot be cancelled'],
  [{ status: 'held' }, 'Not paid yet'],
])('leaves a booking with %j out of the refund total', async (fields, expectedLabel) => {
  await renderWeatherCall({ listSeatOccupyingBookings: [{ ...MORNING_BOOKING, ...fields }, AFTERNOON_BOOKING] });
  await pressControl(/Whole day/, 'checkbox');
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText('1 rider gets EGP 720 back')).toBeOnTheScreen();
});

test('lists an ended slot only while it has a booking to cancel', async () => {
  await renderWeatherCall({}, { now: new Date('2027-03-16T18:00:00Z') });
  expect(screen.queryByText('10:00–12:00')).toBeNull();
  expect(screen.getByText('13:00–15:00')).toBeOnTheScreen();
});

test('retries with the confirmed slots after a failure that closed them', async () => {
  const { api } = await renderWeatherCall({}, { functions: { declareBadWeather: { reason: 'offline' } } });
  await callOffWholeDay();
  const closedSlots = WEATHER_QUERIES.listSlots.map((slot) => ({ ...slot, closedAt: SESSION_MORNING }));
  await act(async () => api.emitQueryResult('listSlots', closedSlots));
  await pressControl('Call off and refund EGP 1,920');
  const [firstCall, secondCall] = api.callFunction.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test('loads the slots of another day', async () => {
  await renderWeatherCall({
    listSlots: ({ fromDate }) => (fromDate === '2027-03-17' ? [] : WEATHER_QUERIES.listSlots),
  });
  await pressControl('Today, Tuesday 16 March');
  await pressControl(/Wednesday 17 March/);
  expect(screen.getByText('Nothing to call off')).toBeOnTheScreen();
});
