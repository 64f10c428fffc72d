import {
  createCheckedInBooking,
  createCompletedBooking,
  createConfirmedBooking,
} from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

function createReview({ rider, booking }, overrides) {
  return rider.callFunction('createReview', { bookingId: booking.id, stars: 5, text: 'Calm and clear.', ...overrides });
}

test("a review is published with the rider's first name only", async () => {
  const scenario = await createCompletedBooking(backend);

  await createReview(scenario);

  expect(await backend.listDocuments('reviews')).toMatchObject([
    {
      id: scenario.booking.id,
      providerId: scenario.provider.id,
      riderFirstName: 'Lena',
      stars: 5,
      text: 'Calm and clear.',
      reply: null,
    },
  ]);
});

test("a review updates the provider's rating and count", async () => {
  const scenario = await createCompletedBooking(backend, { provider: { ratingAvg: 4, ratingCount: 3, ratingSum: 12 } });

  await createReview(scenario);

  const provider = await backend.readDocument(`providers/${scenario.provider.id}`);
  expect(provider).toMatchObject({ ratingAvg: 4.25, ratingCount: 4, ratingSum: 17 });
});

test('the provider gets a notice of the review', async () => {
  const scenario = await createCompletedBooking(backend);

  await createReview(scenario);

  expect(await backend.listDocuments('notices', { kind: 'review_received' })).toMatchObject([
    { userId: scenario.provider.id, translationParams: { riderName: 'Lena Vogel', stars: 5 } },
  ]);
});

test('a review needs no text', async () => {
  await createReview(await createCompletedBooking(backend), { text: null });

  expect(await backend.listDocuments('reviews')).toMatchObject([{ text: '' }]);
});

test('a text of 1,001 characters is refused with the limit', async () => {
  const scenario = await createCompletedBooking(backend);

  await expectRefusal(createReview(scenario, { text: 'x'.repeat(1001) }), 'invalid_input', { limit: 1000 });
});

test('a second review of a booking is refused', async () => {
  const scenario = await createCompletedBooking(backend);
  await createReview(scenario);

  await expectRefusal(createReview(scenario, { stars: 1 }), 'already_reviewed');
});

test('two concurrent reviews of a booking count once', async () => {
  const scenario = await createCompletedBooking(backend);

  await Promise.allSettled([createReview(scenario), createReview(scenario)]);

  expect(await backend.readDocument(`providers/${scenario.provider.id}`)).toMatchObject({ ratingCount: 1 });
});

test("a review is accepted exactly 60 days after the session's end", async () => {
  const scenario = await createCompletedBooking(backend);
  backend.clock.setNow(new Date('2027-05-15T10:00:00Z'));

  await createReview(scenario);

  expect(await backend.listDocuments('reviews')).toHaveLength(1);
});

test('a review is refused one second after the 60 days', async () => {
  const scenario = await createCompletedBooking(backend);
  backend.clock.setNow(new Date('2027-05-15T10:00:01Z'));

  await expectRefusal(createReview(scenario), 'review_closed');
});

test('a cancelled booking cannot be reviewed', async () => {
  const scenario = await createConfirmedBooking(backend);
  await scenario.rider.callFunction('cancelBooking', { bookingId: scenario.booking.id, expectedRefundEgp: 600 });

  await expectRefusal(createReview(scenario), 'booking_cancelled');
});

test('a checked-in booking cannot be reviewed before it completes', async () => {
  await expectRefusal(createReview(await createCheckedInBooking(backend)), 'invalid_booking_status');
});

test("a rider cannot review another rider's booking", async () => {
  const { booking } = await createCompletedBooking(backend);

  await expectRefusal(createReview({ booking, rider: await createRider(backend) }), 'not_found');
});

test('a deleted provider cannot be reviewed', async () => {
  const scenario = await createCompletedBooking(backend);
  await scenario.provider.callFunction('requestDeletion');
  await backend.runJob('processDeletions');

  await expectRefusal(createReview(scenario), 'provider_deleted');
});
