import { createCompletedBooking } from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createProvider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();
let provider, reviewId;

beforeEach(async () => {
  const scenario = await createCompletedBooking(backend);
  provider = scenario.provider;
  reviewId = scenario.booking.id;
  await scenario.rider.callFunction('createReview', { bookingId: reviewId, stars: 5, text: 'Calm and clear.' });
});

test("the provider's reply is published with the review", async () => {
  await provider.callFunction('replyToReview', { reviewId, text: ' Thank you! ' });

  expect(await backend.readDocument(`reviews/${reviewId}`)).toMatchObject({
    text: 'Calm and clear.',
    reply: 'Thank you!',
  });
});

test('a second reply is refused', async () => {
  await provider.callFunction('replyToReview', { reviewId, text: 'Thank you!' });

  await expectRefusal(provider.callFunction('replyToReview', { reviewId, text: 'Come again.' }), 'already_replied');
});

test('a blank reply is refused', async () => {
  const reply = provider.callFunction('replyToReview', { reviewId, text: '  ' });

  await expectRefusal(reply, 'invalid_input', { code: 'required' });
});

test('another provider cannot reply', async () => {
  const otherProvider = await createProvider(backend);

  await expectRefusal(otherProvider.callFunction('replyToReview', { reviewId, text: 'Thank you!' }), 'not_found');
});
