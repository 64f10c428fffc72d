import { createConfirmedBooking } from '../../support/bookingFactories.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createProvider, createVerifier } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { createListedSlot } from '../listings/listingSupport.js';

const backend = setUpBackend();

describe('setTick', () => {
  async function setTick(provider, ticked) {
    return (await createVerifier(backend)).callFunction('setTick', { providerId: provider.id, ticked });
  }

  test.each([
    [true, 'tick_granted'],
    [false, 'tick_removed'],
  ])('sets ticked to %s and records %s once, although repeated', async (ticked, action) => {
    const provider = await createProvider(backend, { ticked: !ticked });

    await setTick(provider, ticked);
    await setTick(provider, ticked);

    expect(await backend.listDocuments('providers')).toMatchObject([{ ticked }]);
    expect(await backend.listDocuments('auditLog')).toMatchObject([{ action }]);
  });

  test.each([
    [{ verificationStatus: 'pending' }, 'tick_needs_verification'],
    [{ certificate: null }, 'tick_needs_certificate'],
    [{ certificate: { issuer: 'IKO', expiresOn: '2027-03-09' } }, 'certificate_expired'],
  ])('refuses a provider with %j as %s', async (fields, reason) => {
    const provider = await createProvider(backend, { ticked: false, ...fields });

    await expectRefusal(setTick(provider, true), reason);
  });
});

describe('rejectProvider', () => {
  async function rejectProvider({ id }) {
    return (await createVerifier(backend)).callFunction('rejectProvider', { providerId: id, reason: 'Forged ID' });
  }

  test('clears the tick and records the reason', async () => {
    await rejectProvider(await createProvider(backend));

    expect(await backend.listDocuments('providers')).toMatchObject([
      { verificationStatus: 'rejected', ticked: false, rejectionReason: 'Forged ID' },
    ]);
    expect(await backend.listDocuments('auditLog')).toMatchObject([
      { action: 'verification_rejected', reason: 'Forged ID' },
    ]);
  });

  test('takes the provider out of search without a trigger', async () => {
    const { provider } = await createListedSlot(backend);

    await rejectProvider(provider);

    expect(await backend.listDocuments('listings')).toEqual([]);
    expect(await backend.readDocument('spots/dahab')).toMatchObject({ providerCount: 0 });
  });

  test('keeps an upcoming booking and notifies its rider', async () => {
    const { provider, rider, booking } = await createConfirmedBooking(backend);

    await rejectProvider(provider);

    expect(await backend.listDocuments('bookings')).toMatchObject([{ status: 'confirmed', isProviderRejected: true }]);
    expect(await backend.listDocuments('notices', { kind: 'provider_rejected' })).toMatchObject([
      { userId: rider.id, bookingId: booking.id },
    ]);
  });

  test('leaves a past booking unchanged', async () => {
    const { provider, booking } = await createConfirmedBooking(backend);
    backend.clock.setNow(booking.end);

    await rejectProvider(provider);

    expect(await backend.listDocuments('bookings')).toEqual([booking]);
  });

  test.each(['none', 'rejected'])('refuses a provider whose status is %s', async (verificationStatus) => {
    const provider = await createProvider(backend, { verificationStatus });

    await expectRefusal(rejectProvider(provider), 'provider_not_rejectable');
  });
});
