import {
  cancelBooking,
  createCheckedInBooking,
  createCompletedBooking,
  createConfirmedBooking,
  readBooking,
} from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createProvider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

const recordCash = ({ provider, booking }) => provider.callFunction('recordCashReceived', { bookingId: booking.id });

describe('recordCashReceived', () => {
  test.each([
    ['checked-in', createCheckedInBooking],
    ['completed', createCompletedBooking],
  ])('marks a %s booking', async (_, createBooking) => {
    const scenario = await createBooking(backend);

    await recordCash(scenario);

    expect(await readBooking(backend, scenario.booking)).toMatchObject({ cashReceived: true });
  });

  test('is refused before check-in', async () => {
    await expectRefusal(recordCash(await createConfirmedBooking(backend)), 'invalid_booking_status');
  });

  test('is refused the second time', async () => {
    const scenario = await createCheckedInBooking(backend);
    await recordCash(scenario);

    await expectRefusal(recordCash(scenario), 'cash_already_recorded');
  });

  test('is refused for another provider', async () => {
    const { booking } = await createCheckedInBooking(backend);

    await expectRefusal(recordCash({ booking, provider: await createProvider(backend) }), 'not_found');
  });
});

describe('recordAttendance', () => {
  function recordAttendance({ provider, booking }, { attended, instant = '2027-03-16T11:00:01Z' }) {
    backend.clock.setNow(instant);
    return provider.callFunction('recordAttendance', { bookingId: booking.id, attended });
  }

  test.each([
    [true, 'checked_in'],
    [false, 'no_show'],
  ])('with attended %s gives %s one second after the scan window', async (attended, status) => {
    const scenario = await createConfirmedBooking(backend);

    await recordAttendance(scenario, { attended });

    expect(await readBooking(backend, scenario.booking)).toMatchObject({ status });
  });

  test('is refused in the last second of the scan window', async () => {
    const scenario = await createConfirmedBooking(backend);

    await expectRefusal(
      recordAttendance(scenario, { attended: false, instant: '2027-03-16T11:00:00Z' }),
      'scan_window_open',
    );
  });

  test('notifies the rider of a no-show', async () => {
    const scenario = await createConfirmedBooking(backend);

    await recordAttendance(scenario, { attended: false });

    expect(await backend.listDocuments('notices', { kind: 'no_show_recorded' })).toMatchObject([
      { userId: scenario.rider.id },
    ]);
  });
});

describe('the monthly summary', () => {
  const readSummary = (provider) => backend.readDocument(`monthlySummaries/${provider.id}_2027-03`);

  test('counts a check-in with its cash outstanding', async () => {
    const { provider } = await createCheckedInBooking(backend, { riders: 2 });

    expect(await readSummary(provider)).toMatchObject({
      sessionCount: 1,
      riderCount: 2,
      cashReceivedEgp: 0,
      cashOutstandingEgp: 4800,
    });
  });

  test('moves recorded cash from outstanding to received', async () => {
    const scenario = await createCompletedBooking(backend);

    await recordCash(scenario);

    expect(await readSummary(scenario.provider)).toMatchObject({
      sessionCount: 1,
      cashReceivedEgp: 2400,
      cashOutstandingEgp: 0,
    });
  });

  test('drops a checked-in booking that is cancelled', async () => {
    const { booking, provider } = await createCheckedInBooking(backend);

    await cancelBooking(provider, booking, 600);

    expect(await readSummary(provider)).toMatchObject({ sessionCount: 0, riderCount: 0, cashOutstandingEgp: 0 });
  });
});
