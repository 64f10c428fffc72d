import { paymentGateway as unconfiguredGateway } from '../../../functions/adapters.js';
import { createHeldBooking, readBooking, startPayment } from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

const WALLET_INPUT = { method: 'wallet', walletPhone: '01001234567' };

let scenario;
beforeEach(async () => {
  scenario = await createHeldBooking(backend);
});

test('returns a checkout URL for a card', async () => {
  const result = await scenario.rider.callFunction('startPayment', { bookingId: scenario.booking.id, method: 'card' });

  expect(result).toEqual({ paymentRef: expect.any(String), checkoutUrl: expect.stringMatching(/^http/) });
});

test('charges the deposit and leaves the booking held', async () => {
  await startPayment(scenario, WALLET_INPUT);

  expect(backend.paymentGateway.listPayments()).toMatchObject([
    { amountEgp: 600, method: 'wallet', status: 'pending' },
  ]);
  expect(await readBooking(backend, scenario.booking)).toMatchObject({ status: 'held' });
});

describe('the wallet number', () => {
  test.each(['010 0123 4567', '+20 100 123 4567', '00201001234567', '٠١٠٠١٢٣٤٥٦٧'])(
    'reaches the gateway as 01001234567 when typed as %s',
    async (walletPhone) => {
      const createPayment = jest.spyOn(backend.paymentGateway, 'createPayment');

      await startPayment(scenario, { method: 'wallet', walletPhone });

      expect(createPayment).toHaveBeenCalledWith(expect.objectContaining({ walletPhone: '01001234567' }));
    },
  );

  test.each([
    [undefined, 'required'],
    ['0100123456', 'walletPhone'],
    ['+49 151 2345 6789', 'walletPhone'],
  ])('%s is refused as %s', async (walletPhone, code) => {
    await expectRefusal(startPayment(scenario, { method: 'wallet', walletPhone }), 'invalid_input', { code });
  });

  test('is not stored', async () => {
    await startPayment(scenario, WALLET_INPUT);

    const documents = await Promise.all(['payments', 'bookings'].map((name) => backend.listDocuments(name)));
    expect(JSON.stringify(documents)).not.toContain('1001234567');
  });

  test('is ignored for a card', async () => {
    const createPayment = jest.spyOn(backend.paymentGateway, 'createPayment');

    await startPayment(scenario, { method: 'card', walletPhone: '010' });

    expect(createPayment).toHaveBeenCalledWith(expect.objectContaining({ walletPhone: undefined }));
  });
});

describe('a further call', () => {
  test.each([{ method: 'card' }, WALLET_INPUT])('resumes a pending $method payment', async (input) => {
    const paymentRef = await startPayment(scenario, input);

    expect(await startPayment(scenario, input)).toBe(paymentRef);
  });

  test('starts a new payment for a corrected wallet number', async () => {
    await startPayment(scenario, WALLET_INPUT);

    await startPayment(scenario, { method: 'wallet', walletPhone: '01001234568' });

    expect(backend.paymentGateway.listPayments()).toHaveLength(2);
  });

  test.each([{ method: 'card' }, WALLET_INPUT])('retries a declined card by $method', async (input) => {
    backend.paymentGateway.settlePayment(await startPayment(scenario), 'failed');

    await startPayment(scenario, input);

    expect(backend.paymentGateway.listPayments()).toMatchObject([
      { status: 'failed' },
      { status: 'pending', method: input.method },
    ]);
  });

  test('does not charge again after a success that the app has not seen', async () => {
    backend.paymentGateway.settlePayment(await startPayment(scenario), 'succeeded');

    await expectRefusal(startPayment(scenario, WALLET_INPUT), 'already_paid');
    expect(backend.paymentGateway.listPayments()).toHaveLength(1);
  });

  test.each([false, true])('creates one payment after a gateway fault with isReplyLost %s', async (isReplyLost) => {
    backend.faultInjector.setFault({ operation: 'createPayment', failureCount: 1, isReplyLost });
    await expectRefusal(startPayment(scenario, WALLET_INPUT), 'gateway_unavailable');

    await startPayment(scenario, WALLET_INPUT);

    expect(backend.paymentGateway.listPayments()).toMatchObject([{ status: 'pending' }]);
  });

  test('is refused after 10 attempts', async () => {
    for (let index = 0; index < 10; index += 1) {
      backend.paymentGateway.settlePayment(await startPayment(scenario), 'failed');
    }

    await expectRefusal(startPayment(scenario), 'too_many_payment_attempts', { limit: 10 });
  });
});

test('is accepted in the last second of the hold', async () => {
  backend.clock.setNow('2027-03-10T08:09:59Z');

  await startPayment(scenario);

  expect(backend.paymentGateway.listPayments()).toHaveLength(1);
});

test('is refused when the hold expires', async () => {
  backend.clock.setNow('2027-03-10T08:10:00Z');

  await expectRefusal(startPayment(scenario), 'hold_expired');
});

test('is refused once the provider is rejected', async () => {
  await backend.db.doc(`providers/${scenario.provider.id}`).update({ verificationStatus: 'rejected' });

  await expectRefusal(startPayment(scenario), 'provider_not_verified');
});

test("is refused for another rider's booking", async () => {
  await expectRefusal(startPayment({ ...scenario, rider: await createRider(backend) }), 'not_found');
});

describe('with the unconfigured production adapter', () => {
  beforeEach(() => {
    Object.assign(backend.paymentGateway, unconfiguredGateway);
  });

  test('fails closed', async () => {
    await expectRefusal(startPayment(scenario), 'service_not_configured');
  });

  test('leaves no payment for the jobs to retry', async () => {
    await Promise.allSettled([startPayment(scenario)]);

    expect(await backend.listDocuments('payments')).toMatchObject([{ status: 'failed', nextCheckAt: null }]);
  });
});
