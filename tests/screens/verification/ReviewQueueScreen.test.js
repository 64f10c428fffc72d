import { fireEvent, screen } from '@testing-library/react-native';

import { ReviewQueueScreen } from '../../../app/verifier/providers/ReviewQueueScreen';
import { buildProvider, NOW } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';
import { buildNewProvider, buildPendingProvider } from './fixtures';

// FlatList renders in batches on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

const PROVIDERS_BY_STATUS = {
  verified: [buildProvider()],
  rejected: [buildNewProvider({ verificationStatus: 'rejected', rejectionReason: 'The scan is blurred.' })],
};

function renderQueue(listReviewQueue, options) {
  const listProvidersByStatus = ({ verificationStatus }) => PROVIDERS_BY_STATUS[verificationStatus];
  return renderScreen(ReviewQueueScreen, {
    role: 'verifier',
    queries: { listReviewQueue, listProvidersByStatus },
    ...options,
  });
}

test('shows a skeleton while the queue loads', async () => {
  await renderQueue(undefined);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  ['unknown', /Something went wrong/],
  ['not_allowed', /no longer available to you/],
])('explains a load that fails with %s', async (reason, message) => {
  await renderQueue({ reason });
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('says that there is no connection when offline without data', async () => {
  await renderQueue(undefined, { isOffline: true });
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('shows the empty state when nobody waits', async () => {
  await renderQueue([]);
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test.each([
  ['2027-03-10T07:01:00Z', 'Just submitted'],
  ['2027-03-10T07:00:00Z', 'Waiting 1 hour'],
  ['2027-03-09T08:01:00Z', 'Waiting 23 hours'],
  ['2027-03-08T07:00:00Z', 'Waiting 2 days'],
])('a submission at %s shows "%s"', async (instant, text) => {
  await renderQueue([buildPendingProvider({ reviewRequestedAt: new Date(instant) })]);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('marks a renewal as already verified', async () => {
  await renderQueue([buildProvider({ reviewRequestedAt: NOW })]);
  expect(screen.getByText('Already verified')).toBeOnTheScreen();
});

test.each([
  ['Verified', 'Valid until 30 Nov 2027'],
  ['Rejected', 'The scan is blurred.'],
])('the %s list shows "%s"', async (listName, text) => {
  await renderQueue([]);

  await pressControl(listName, 'tab');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const { api } = await renderQueue(undefined);
  const loadMore = api.emitFullPage('listReviewQueue', [buildPendingProvider()]);

  fireEvent(screen.getByText('Salma H.'), 'endReached');

  expect(loadMore).toHaveBeenCalledTimes(1);
});

test('opens the review of the pressed provider', async () => {
  const { onNavigate } = await renderQueue([buildPendingProvider()]);

  await pressControl(/Salma H\./);

  expect(onNavigate).toHaveBeenCalledWith('DocumentReview', { providerId: 'pro-1' });
});
