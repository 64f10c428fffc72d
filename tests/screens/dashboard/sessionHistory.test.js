import { screen } from '@testing-library/react-native';

import { SessionHistoryScreen } from '../../../app/pro/history/SessionHistoryScreen';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';
import { AFTERNOON_BOOKING, SESSION_MORNING, UNSCANNED_BOOKING } from './fixtures';

jest.useFakeTimers();

const SUMMARIES_BY_MONTH = {
  '2027-03': { sessionCount: 9, riderCount: 14, cashReceivedEgp: 31_200, cashOutstandingEgp: 2400 },
  '2027-02': { sessionCount: 2, riderCount: 3, cashReceivedEgp: 7200, cashOutstandingEgp: 0 },
};

function renderHistory(listPastSessions, options) {
  const queries = { listPastSessions, getMonthlySummary: ({ month }) => SUMMARIES_BY_MONTH[month] };
  return renderScreen(SessionHistoryScreen, { role: 'pro', now: SESSION_MORNING, queries, ...options });
}

test('shows a skeleton while the sessions load', async () => {
  await renderHistory(undefined);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [[], 'No sessions this month'],
  [{ reason: 'unknown' }, /Something went wrong/],
  [{ reason: 'not_allowed' }, /no longer available to you/],
])('the sessions result %j shows %s', async (result, expectedText) => {
  await renderHistory(result);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says that there is no connection when offline without data', async () => {
  await renderHistory(undefined, { isOffline: true });
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('takes the cash totals from the summary document', async () => {
  await renderHistory([UNSCANNED_BOOKING]);
  expect(screen.getByText('EGP 31,200')).toBeOnTheScreen();
  expect(screen.getByText('2,400')).toBeOnTheScreen();
});

test('omits a session that starts later today', async () => {
  await renderHistory([AFTERNOON_BOOKING, UNSCANNED_BOOKING]);
  expect(screen.getByText('Marta • 1 rider')).toBeOnTheScreen();
  expect(screen.queryByText('Omar • 1 rider')).toBeNull();
});

test('loads the previous month', async () => {
  const listPastSessions = jest.fn(() => []);
  await renderHistory(listPastSessions);
  await pressControl('Previous month');
  expect(screen.getByText('EGP 7,200')).toBeOnTheScreen();
  expect(listPastSessions).toHaveBeenLastCalledWith({
    providerId: 'pro-1',
    fromDate: '2027-02-01',
    toDate: '2027-02-28',
  });
});

test('does not go past the current month', async () => {
  await renderHistory([]);
  expect(screen.getByLabelText('Next month')).toBeDisabled();
});

test('lists a session that was checked in before its start, as the summary counts it', async () => {
  await renderHistory([{ ...AFTERNOON_BOOKING, status: 'checked_in', checkedInAt: SESSION_MORNING }]);
  expect(screen.getByText('Omar • 1 rider')).toBeOnTheScreen();
});
