import { createConfirmedBooking, createHeldBooking } from '../../support/bookingFactories.js';
import { NOW } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createProvider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { readOpenDates } from '../listings/listingSupport.js';

const backend = setUpBackend();
const SESSION_DAY = { awayFrom: '2027-03-16', awayUntil: '2027-03-16' };

function joinWaitlist(provider) {
  const entry = { providerId: provider.id, riderId: 'rider-1', createdAt: NOW, notifiedAt: null };
  return backend.writeDocument('waitlist', { id: `${provider.id}_rider-1`, ...entry });
}

describe('setAwayPeriod', () => {
  test.each([
    { awayFrom: '2027-03-10', awayUntil: '2027-03-15' },
    { awayFrom: '2027-03-17', awayUntil: '2027-03-20' },
  ])('stores the period %j, which only borders a booking', async (period) => {
    const { provider } = await createConfirmedBooking(backend);

    await provider.callFunction('setAwayPeriod', period);

    expect(await backend.listDocuments('providers')).toMatchObject([period]);
  });

  test('lists the affected bookings and stores nothing without shouldCancelBookings', async () => {
    const { provider, booking } = await createConfirmedBooking(backend);

    await expectRefusal(provider.callFunction('setAwayPeriod', SESSION_DAY), 'away_has_bookings', {
      count: 1,
      bookings: [{ id: booking.id, riderName: 'Lena Vogel', start: '2027-03-16T08:00:00.000Z', depositEgp: 600 }],
    });
    expect(await backend.listDocuments('providers')).toMatchObject([{ awayUntil: null }]);
  });

  test('refunds 100% of a strict booking with shouldCancelBookings', async () => {
    const { provider } = await createConfirmedBooking(backend, { offer: { policy: 'strict' } });

    await provider.callFunction('setAwayPeriod', { ...SESSION_DAY, shouldCancelBookings: true });

    expect(await backend.listDocuments('bookings')).toMatchObject([{ status: 'cancelled_pro', cancelReason: 'away' }]);
    expect(backend.paymentGateway.listRefunds()).toMatchObject([{ amountEgp: 600 }]);
  });

  describe('with an expectedBookingCount of 1', () => {
    const input = { ...SESSION_DAY, shouldCancelBookings: true, expectedBookingCount: 1 };

    test('cancels 1 confirmed booking and does not count a hold', async () => {
      const { provider, offer, slot, booking } = await createConfirmedBooking(backend);
      await createHeldBooking(backend, { provider, offer, slot });

      await provider.callFunction('setAwayPeriod', input);

      expect(await backend.readDocument(`bookings/${booking.id}`)).toMatchObject({ status: 'cancelled_pro' });
    });

    test('lists 2 confirmed bookings and cancels neither', async () => {
      const { provider, offer, slot } = await createConfirmedBooking(backend);
      await createConfirmedBooking(backend, { provider, offer, slot });

      await expectRefusal(provider.callFunction('setAwayPeriod', input), 'away_has_bookings', {
        count: 2,
        bookings: [{ depositEgp: 600 }, { depositEgp: 600 }],
      });
      expect(await backend.listDocuments('bookings', { status: 'confirmed' })).toHaveLength(2);
    });

    test('stores the period when no booking remains', async () => {
      const provider = await createProvider(backend);

      await provider.callFunction('setAwayPeriod', input);

      expect(await backend.listDocuments('providers')).toMatchObject([SESSION_DAY]);
    });
  });

  test('cancels every booking before it calls the gateway', async () => {
    const { provider, offer, slot } = await createConfirmedBooking(backend);
    await createConfirmedBooking(backend, { provider, offer, slot });
    let bookingsAtFirstRefund;
    jest.spyOn(backend.paymentGateway, 'refundPayment').mockImplementationOnce(async () => {
      bookingsAtFirstRefund = await backend.listDocuments('bookings');
      throw new Error('the gateway timed out');
    });

    await provider.callFunction('setAwayPeriod', { ...SESSION_DAY, shouldCancelBookings: true });

    expect(bookingsAtFirstRefund).toMatchObject([{ status: 'cancelled_pro' }, { status: 'cancelled_pro' }]);
  });

  test.each([
    { oldAwayFrom: '2027-03-10', awayFrom: '2027-03-11', noticeCount: 1 },
    { oldAwayFrom: '2027-03-01', awayFrom: '2027-03-10', noticeCount: 0 },
    { oldAwayFrom: '2027-03-11', awayFrom: '2027-03-12', noticeCount: 0 },
  ])(
    'on 2027-03-10 sends $noticeCount return notices when awayFrom moves from $oldAwayFrom to $awayFrom',
    async ({ oldAwayFrom, awayFrom, noticeCount }) => {
      const provider = await createProvider(backend, { awayFrom: oldAwayFrom, awayUntil: '2027-03-20' });
      await joinWaitlist(provider);

      await provider.callFunction('setAwayPeriod', { awayFrom, awayUntil: '2027-03-25' });

      expect(await backend.listDocuments('notices', { kind: 'provider_returned' })).toHaveLength(noticeCount);
    },
  );

  test('ends an unpaid hold without asking, and returns its seat to the listing', async () => {
    const { provider, offer } = await createHeldBooking(backend);

    await provider.callFunction('setAwayPeriod', SESSION_DAY);

    expect(await backend.listDocuments('bookings')).toMatchObject([{ status: 'expired' }]);
    expect(await readOpenDates(backend, offer)).toMatchObject({ '2027-03-16': { freeSeats: 4 } });
  });

  test.each([
    [{ awayFrom: '2027-03-01', awayUntil: '2027-03-09' }, 'date_in_past'],
    [{ awayFrom: '2027-03-10', awayUntil: '2028-03-10' }, 'too_far_ahead'],
    [{ awayFrom: '2027-03-12', awayUntil: '2027-03-11' }, 'invalid_input'],
  ])('refuses the period %j with %s', async (period, reason) => {
    const provider = await createProvider(backend);

    await expectRefusal(provider.callFunction('setAwayPeriod', period), reason);
  });

  test('accepts a period that began long ago', async () => {
    const provider = await createProvider(backend);

    await provider.callFunction('setAwayPeriod', { awayFrom: '0001-01-01', awayUntil: '2027-03-10' });

    expect(await backend.listDocuments('providers')).toMatchObject([{ awayUntil: '2027-03-10' }]);
  });
});

describe('clearAwayPeriod', () => {
  test('clears both dates', async () => {
    const provider = await createProvider(backend, SESSION_DAY);

    await provider.callFunction('clearAwayPeriod');

    expect(await backend.listDocuments('providers')).toMatchObject([{ awayFrom: null, awayUntil: null }]);
  });

  test('notifies the waiting list', async () => {
    const provider = await createProvider(backend, SESSION_DAY);
    await joinWaitlist(provider);

    await provider.callFunction('clearAwayPeriod');

    expect(await backend.listDocuments('notices')).toMatchObject([{ userId: 'rider-1', kind: 'provider_returned' }]);
  });
});
