import { screen } from '@testing-library/react-native';

import { ReviewFormScreen } from '../../../app/bookings/ReviewFormScreen';
import { buildBooking } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';

const TEXT_LABEL = 'Your review (optional)';

function renderReviewForm({ booking, ...options } = {}) {
  return renderScreen(ReviewFormScreen, {
    params: { bookingId: 'booking-1' },
    now: new Date('2027-03-18T08:00:00Z'),
    queries: { getBooking: buildBooking({ status: 'completed', ...booking }) },
    ...options,
  });
}

async function publishReview(text) {
  await pressControl('4 stars', 'radio');
  await typeText(TEXT_LABEL, text);
  await pressControl('Publish review');
}

test('publishes the stars and the trimmed text', async () => {
  const { api } = await renderReviewForm();

  await publishReview(' Very patient. ');

  expect(api.callFunction).toHaveBeenCalledWith('createReview', {
    bookingId: 'booking-1',
    stars: 4,
    text: 'Very patient.',
  });
});

test('publishes nothing without stars', async () => {
  const { api } = await renderReviewForm();

  await pressControl('Publish review');

  expect(api.callFunction).not.toHaveBeenCalled();
});

test('refuses 1,001 characters and names the limit', async () => {
  const { api } = await renderReviewForm();

  await publishReview('a'.repeat(1001));

  expect(screen.getByText('1,001/1,000')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  expect(api.callFunction).not.toHaveBeenCalled();
});

test('keeps the text after a failure', async () => {
  await renderReviewForm({ functions: { createReview: { reason: 'offline' } } });

  await publishReview('Very patient.');

  expect(screen.getByText(/We could not reach Bahari/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Very patient.');
});

test('disables publishing offline', async () => {
  await renderReviewForm({ isOffline: true });

  expect(screen.getByRole('button', { name: 'Publish review' })).toBeDisabled();
});

test.each([
  ['once the booking is reviewed', { booking: { isReviewed: true } }, 'Thank you for your review'],
  ['after 60 days', { now: new Date('2027-05-15T10:00:01Z') }, 'Reviews close 60 days after the session.'],
  ["for someone else's booking", { queries: { getBooking: { reason: 'not_allowed' } } }, 'We cannot show this booking'],
])('replaces the form %s', async (_, options, expectedText) => {
  await renderReviewForm(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish review' })).toBeNull();
});
