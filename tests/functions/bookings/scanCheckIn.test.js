import { cancelBooking, createConfirmedBooking, readBooking, scanQrCode } from '../../support/bookingFactories.js';
import { NOW, SESSION_START } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createProvider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

let scenario;
beforeEach(async () => {
  scenario = await createConfirmedBooking(backend);
  await backend.db.doc(`checkInCredentials/${scenario.booking.id}`).update({ checkInCode: 'K7M4QX' });
  backend.clock.setNow(SESSION_START);
});

function submitCode(checkInCode, provider = scenario.provider) {
  return provider.callFunction('scanCheckIn', { requestId: 'request-1', checkInCode });
}

describe('the QR code of a session at 08:00Z', () => {
  test.each(['2027-03-16T06:00:00Z', '2027-03-16T11:00:00Z'])('checks in at %s', async (instant) => {
    backend.clock.setNow(instant);

    await scanQrCode(backend, scenario);

    expect(await readBooking(backend, scenario.booking)).toMatchObject({
      status: 'checked_in',
      checkedInAt: new Date(instant),
    });
  });

  test('is refused with the opening time at 05:59:59Z', async () => {
    backend.clock.setNow('2027-03-16T05:59:59Z');

    await expectRefusal(scanQrCode(backend, scenario), 'scan_too_early', { opensAt: '2027-03-16T06:00:00.000Z' });
  });

  test('is refused at 11:00:01Z', async () => {
    backend.clock.setNow('2027-03-16T11:00:01Z');

    await expectRefusal(scanQrCode(backend, scenario), 'scan_too_late');
  });

  test('is refused on a second scan', async () => {
    await scanQrCode(backend, scenario);

    await expectRefusal(scanQrCode(backend, scenario), 'already_checked_in');
  });

  test('returns the first result for a repeated requestId', async () => {
    await scanQrCode(backend, scenario, { requestId: 'request-1' });

    expect(await scanQrCode(backend, scenario, { requestId: 'request-1' })).toEqual({ bookingId: scenario.booking.id });
  });

  test('is refused once the booking is cancelled', async () => {
    await cancelBooking(scenario.rider, scenario.booking, 0);

    await expectRefusal(scanQrCode(backend, scenario), 'booking_cancelled');
  });

  test('is refused with a wrong qrToken', async () => {
    await expectRefusal(scanQrCode(backend, scenario, { qrToken: 'wrong' }), 'unknown_check_in_code');
  });

  test('tells another provider nothing about the booking, not even that the scan is early', async () => {
    backend.clock.setNow(NOW);

    const result = scanQrCode(backend, { ...scenario, provider: await createProvider(backend) });

    await expect(result).rejects.toHaveProperty('details', { reason: 'wrong_provider' });
  });

  test('is refused without its qrToken', async () => {
    await expectRefusal(scanQrCode(backend, scenario, { qrToken: undefined }), 'invalid_input', { path: 'qrToken' });
  });
});

describe('a typed code', () => {
  test.each(['K7M4QX', 'k7m 4qx', 'K٧M-٤QX'])('checks in as %s', async (checkInCode) => {
    expect(await submitCode(checkInCode)).toEqual({ bookingId: scenario.booking.id });
  });

  test.each(['K7M4Q', 'K7M4Q0'])('is invalid input as %s', async (checkInCode) => {
    await expectRefusal(submitCode(checkInCode), 'invalid_input', { code: 'checkInCode' });
  });

  test('is unknown to another provider', async () => {
    await expectRefusal(submitCode('K7M4QX', await createProvider(backend)), 'unknown_check_in_code');
  });
});

describe('after 10 wrong codes', () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) await expectRefusal(submitCode('AAAAAA'), 'unknown_check_in_code');
  });

  test('the right code is refused for 9:59 minutes', async () => {
    backend.clock.setNow('2027-03-16T08:09:59Z');

    await expectRefusal(submitCode('K7M4QX'), 'too_many_wrong_codes', { limit: 10, windowMinutes: 10 });
  });

  test('the right code checks in after 10 minutes', async () => {
    backend.clock.setNow('2027-03-16T08:10:00Z');

    expect(await submitCode('K7M4QX')).toEqual({ bookingId: scenario.booking.id });
  });

  test('the QR code still checks in', async () => {
    expect(await scanQrCode(backend, scenario)).toEqual({ bookingId: scenario.booking.id });
  });
});
