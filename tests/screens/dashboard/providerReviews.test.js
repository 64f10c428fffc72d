import { screen } from '@testing-library/react-native';

import { ProviderReviewsScreen } from '../../../app/pro/reviews/ProviderReviewsScreen';
import { buildProvider, buildReview, NOW } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';

jest.useFakeTimers();

function renderReviews(listReviews, options) {
  const queries = { listReviews, getProvider: buildProvider({ ratingAvg: 5, ratingCount: 1 }) };
  return renderScreen(ProviderReviewsScreen, { role: 'pro', queries, ...options });
}

async function typeReply(text) {
  await pressControl('Reply');
  await typeText('Your reply', text);
}

test('shows a skeleton while the reviews load', async () => {
  await renderReviews(undefined);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [[], 'No reviews yet'],
  [{ reason: 'unknown' }, /Something went wrong/],
  [{ reason: 'not_allowed' }, /no longer available to you/],
])('the reviews result %j shows %s', async (result, expectedText) => {
  await renderReviews(result);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('disables replying while offline', async () => {
  await renderReviews([buildReview()], { isOffline: true });
  expect(screen.getByLabelText('Reply')).toBeDisabled();
});

test('publishes a reply', async () => {
  const { api } = await renderReviews([buildReview()]);
  await typeReply('Thank you, Lena!');
  await pressControl('Publish reply');
  expect(api.callFunction.mock.calls).toEqual([['replyToReview', { reviewId: 'booking-1', text: 'Thank you, Lena!' }]]);
});

test('keeps the text of a reply that fails', async () => {
  await renderReviews([buildReview()], { functions: { replyToReview: { reason: 'unknown' } } });
  await typeReply('Thank you, Lena!');
  await pressControl('Publish reply');
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thank you, Lena!');
});

test('asks before discarding a typed reply', async () => {
  await renderReviews([buildReview()]);
  await typeReply('Thank');
  await pressControl('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['published', 'Thank you!'],
  ['removed', null],
])('offers no second reply after a %s one', async (_, reply) => {
  await renderReviews([buildReview({ reply, repliedAt: NOW })]);
  expect(screen.queryByLabelText('Reply')).toBeNull();
});

test('reports a review', async () => {
  const { api } = await renderReviews([buildReview()]);
  await pressControl('Report this review');
  await pressControl('Offensive content', 'radio');
  await pressControl('Send report');
  expect(api.callFunction).toHaveBeenCalledWith(
    'createReport',
    expect.objectContaining({ targetType: 'review', targetId: 'booking-1' }),
  );
});
