import { createCompletedBooking, createConfirmedBooking } from '../../support/bookingFactories.js';
import { NOW } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createProvider, createRider, createVerifier } from '../../support/factories.js';
import { createMessage } from '../../support/messageFactories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();
const AFTER_SESSION = new Date('2027-03-16T12:00:00Z');

function createReport(reporter, targetType, target, overrides) {
  const input = { targetType, targetId: target.id, category: 'other', details: 'Please check.', ...overrides };
  return reporter.callFunction('createReport', input);
}

describe('a profile', () => {
  let rider, provider;

  beforeEach(async () => {
    [rider, provider] = await Promise.all([createRider(backend), createProvider(backend)]);
  });

  test('is reported with a copy of its public content', async () => {
    const { reportId } = await createReport(rider, 'provider', provider);

    expect(await backend.readDocument(`reports/${reportId}`)).toEqual({
      id: reportId,
      reporterId: rider.id,
      targetType: 'provider',
      targetId: provider.id,
      reportedUserId: provider.id,
      providerId: provider.id,
      category: 'other',
      details: 'Please check.',
      content: { authorName: 'Salma H.', text: 'Nine seasons on the lagoon.', photoUrl: null, coverUrl: null },
      status: 'open',
      resolution: null,
      resolutionReason: '',
      createdAt: NOW,
    });
  });

  test('cannot be reported while it is hidden', async () => {
    const pendingProvider = await createProvider(backend, { verificationStatus: 'pending' });

    await expectRefusal(createReport(rider, 'provider', pendingProvider), 'not_found');
  });

  test('cannot be reported by its owner', async () => {
    await expectRefusal(createReport(provider, 'provider', provider), 'own_content');
  });

  test('cannot be reported with a category of another target type', async () => {
    const report = createReport(rider, 'provider', provider, { category: 'coach_absent' });

    await expectRefusal(report, 'invalid_input', { path: 'category' });
  });

  test('needs details for the category "other"', async () => {
    await expectRefusal(createReport(rider, 'provider', provider, { details: ' ' }), 'invalid_input', {
      path: 'details',
    });
  });

  test('needs no details for a specific category', async () => {
    await createReport(rider, 'provider', provider, { category: 'spam', details: null });

    expect(await backend.listDocuments('reports')).toMatchObject([{ category: 'spam', details: '' }]);
  });

  test('gets one report from two identical concurrent requests', async () => {
    await Promise.all([createReport(rider, 'provider', provider), createReport(rider, 'provider', provider)]);

    expect(await backend.listDocuments('reports')).toHaveLength(1);
  });

  test('cannot be reported with other details while the first report is open', async () => {
    await createReport(rider, 'provider', provider);

    await expectRefusal(createReport(rider, 'provider', provider, { details: 'Also this.' }), 'already_reported');
  });

  test('can be reported again once the first report is resolved', async () => {
    const { reportId } = await createReport(rider, 'provider', provider);
    const verifier = await createVerifier(backend);
    await verifier.callFunction('resolveReport', { reportId, resolution: 'dismiss' });

    await createReport(rider, 'provider', provider);

    expect(await backend.listDocuments('reports', { status: 'open' })).toHaveLength(1);
  });

  test("cannot be a user's 21st report of the day", async () => {
    for (let count = 0; count < 20; count += 1) await createReport(rider, 'provider', await createProvider(backend));

    await expectRefusal(createReport(rider, 'provider', provider), 'too_many_reports', { limit: 20 });
  });
});

describe('a message', () => {
  let rider, provider, message;

  beforeEach(async () => {
    const scenario = await createConfirmedBooking(backend);
    ({ rider, provider } = scenario);
    await createMessage(backend, { booking: scenario.booking, sender: provider, text: 'See you at ten.' });
    message = await createMessage(backend, { booking: scenario.booking, sender: rider, text: 'Buy my kites.' });
  });

  test('is reported without the rest of its chat', async () => {
    await createReport(provider, 'message', message);

    const [{ content }] = await backend.listDocuments('reports');
    expect(content).toEqual({ authorName: 'Lena Vogel', text: 'Buy my kites.' });
  });

  test('from a rider is not held against the provider', async () => {
    await createReport(provider, 'message', message);

    expect(await backend.listDocuments('reports')).toMatchObject([{ reportedUserId: rider.id, providerId: null }]);
  });

  test('cannot be reported from outside its chat', async () => {
    await expectRefusal(createReport(await createRider(backend), 'message', message), 'not_found');
  });

  test('cannot be copied out of its chat by a verifier', async () => {
    await expectRefusal(createReport(await createVerifier(backend), 'message', message), 'not_found');
  });

  test('cannot be reported by its sender', async () => {
    await expectRefusal(createReport(rider, 'message', message), 'own_content');
  });
});

describe('a review', () => {
  let rider, provider, review;

  beforeEach(async () => {
    const scenario = await createCompletedBooking(backend);
    ({ rider, provider } = scenario);
    await rider.callFunction('createReview', { bookingId: scenario.booking.id, stars: 1, text: 'No wind.' });
    [review] = await backend.listDocuments('reviews');
  });

  test('is reported with its stars and text', async () => {
    await createReport(provider, 'review', review);

    const [{ content }] = await backend.listDocuments('reports');
    expect(content).toEqual({ authorName: 'Lena', text: 'No wind.', stars: 1, reply: null });
  });

  test('without a reply cannot be reported by its author', async () => {
    await expectRefusal(createReport(rider, 'review', review), 'own_content');
  });

  test("can be reported by its author for the provider's reply", async () => {
    await provider.callFunction('replyToReview', { reviewId: review.id, text: 'Never come back.' });

    await createReport(rider, 'review', review);

    expect(await backend.listDocuments('reports')).toMatchObject([{ content: { reply: 'Never come back.' } }]);
  });
});

describe('a booking', () => {
  let rider, provider, booking;

  beforeEach(async () => {
    ({ rider, provider, booking } = await createConfirmedBooking(backend));
  });

  test('is reported with its session, status and deposit', async () => {
    backend.clock.setNow(AFTER_SESSION);

    await createReport(rider, 'booking', booking, { category: 'coach_absent' });

    const [{ content }] = await backend.listDocuments('reports');
    expect(content).toEqual({
      authorName: 'Salma H.',
      text: 'First flights',
      start: '2027-03-16T08:00:00.000Z',
      status: 'confirmed',
      depositEgp: 600,
      refundEgp: 0,
    });
  });

  test('cannot be reported before it starts', async () => {
    await expectRefusal(createReport(rider, 'booking', booking), 'session_not_started');
  });

  test('cannot be reported by its provider', async () => {
    backend.clock.setNow(AFTER_SESSION);

    await expectRefusal(createReport(provider, 'booking', booking), 'wrong_role');
  });

  test('cannot be reported by another rider', async () => {
    backend.clock.setNow(AFTER_SESSION);

    await expectRefusal(createReport(await createRider(backend), 'booking', booking), 'not_found');
  });
});
