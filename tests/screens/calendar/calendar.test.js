import { screen } from '@testing-library/react-native';

import { CalendarScreen } from '../../../app/pro/calendar/CalendarScreen';
import { buildProvider } from '../../support/builders';
import { pressControl } from '../../support/userActions';
import { AWAY_PROVIDER, INACTIVE_OFFER, NO_OFFERS, OPEN_SLOT } from './fixtures';
import { renderSupplyScreen } from './renderSupplyScreen';

jest.useFakeTimers();

const renderCalendar = (options) => renderSupplyScreen(CalendarScreen, options);

test.each(['listActiveOffers', 'listSlots'])('shows a skeleton while %s loads', async (queryName) => {
  await renderCalendar({ queries: { [queryName]: undefined } });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [{ listSlots: [] }, 'No sessions on this day'],
  [{ listSlots: { reason: 'unknown' } }, /Something went wrong/],
  [{ listSeatOccupyingBookings: { reason: 'unknown' } }, /Something went wrong/],
  [{ getProvider: { reason: 'not_allowed' } }, /no longer available to you/],
])('the query result %j shows %s', async (queries, expectedText) => {
  await renderCalendar({ queries });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('can page back from a month that is unavailable offline', async () => {
  const listSlots = ({ fromDate }) => (fromDate === '2027-03-01' ? [] : undefined);
  await renderCalendar({ isOffline: true, queries: { listSlots } });
  await pressControl('Next month');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await pressControl('Previous month');
  expect(screen.getByText('No sessions on this day')).toBeOnTheScreen();
});

test('disables adding sessions while offline', async () => {
  await renderCalendar({ isOffline: true });
  expect(screen.getByLabelText('Add sessions')).toBeDisabled();
});

test.each([
  ['Get verified', 'Verification', { getProvider: buildProvider({ verificationStatus: 'none' }) }],
  ['See the status', 'Verification', { getProvider: buildProvider({ verificationStatus: 'pending' }) }],
  ['Create an offer', 'OfferEditor', NO_OFFERS],
  ['Open my offers', 'Offers', { listActiveOffers: [] }],
])('the action "%s" of a locked calendar opens %s', async (label, expectedRouteName, queries) => {
  const { onNavigate } = await renderCalendar({ queries: { findAnySlot: [], ...queries } });
  await pressControl(label);
  expect(onNavigate).toHaveBeenCalledWith(expectedRouteName, undefined);
});

test('keeps the riders of a rejected provider visible', async () => {
  await renderCalendar({ queries: { getProvider: buildProvider({ verificationStatus: 'rejected' }) } });
  expect(screen.getByText('Your calendar is locked')).toBeOnTheScreen();
  expect(screen.getByText('Lena • 2 riders')).toBeOnTheScreen();
});

test('reads only the slots of each visible month', async () => {
  const { api } = await renderCalendar();
  await pressControl('Next month');
  const slotQueries = api.subscribe.mock.calls.filter(([queryName]) => queryName === 'listSlots');
  expect(slotQueries.map(([, params]) => params)).toEqual([
    { providerId: 'pro-1', fromDate: '2027-03-01', toDate: '2027-03-31' },
    { providerId: 'pro-1', fromDate: '2027-04-01', toDate: '2027-04-30' },
  ]);
});

test.each([
  [/16 March/, 'Open, Booked'],
  [/17 March/, 'Called off'],
  [/25 March/, 'Away'],
])('marks %s as "%s"', async (dateLabel, expectedHint) => {
  await renderCalendar({ queries: { getProvider: AWAY_PROVIDER } });
  expect(screen.getByLabelText(dateLabel)).toHaveProp('accessibilityHint', expectedHint);
});

test('shows that a booking closes the overlapping slot of another offer', async () => {
  await renderCalendar();
  expect(screen.getByRole('button', { name: '11:00–12:30' })).toHaveTextContent(/Overlaps a booking/);
});

test('does not offer editing for a slot that has started', async () => {
  await renderCalendar({ now: new Date('2027-03-16T08:00:00Z') });
  expect(screen.getByText('10:00–12:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '10:00–12:00' })).toBeNull();
});

test('opens the booking of a rider', async () => {
  const { onNavigate } = await renderCalendar();
  await pressControl(/Lena/);
  expect(onNavigate).toHaveBeenCalledWith('BookingDetail', { bookingId: 'booking-1' });
});

test('opens the weather call for the selected date', async () => {
  const { onNavigate } = await renderCalendar();
  await pressControl('Weather call', /button|link/);
  expect(onNavigate).toHaveBeenCalledWith('WeatherCall', { date: '2027-03-16' });
});

test.each([
  ['offer-3', 0],
  ['offer-4', 1],
])('a slot of %s loads %i more pages of inactive offers', async (offerId, expectedPageCount) => {
  const { api } = await renderCalendar({ queries: { listSlots: [{ ...OPEN_SLOT, offerId }] } });

  const loadMore = api.emitFullPage('listInactiveOffers', [INACTIVE_OFFER]);

  expect(loadMore).toHaveBeenCalledTimes(expectedPageCount);
});
