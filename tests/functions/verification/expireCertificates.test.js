import { createVerifier } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { createApprovedApplicant } from './verificationSupport.js';

const backend = setUpBackend();

async function runJobAt(instant) {
  backend.clock.setNow(instant);
  expect(await backend.runJob('expireCertificates')).toEqual({ failureCount: 0 });
}

describe('a certificate that expires on 2027-11-30', () => {
  beforeEach(async () => {
    const verifier = await createVerifier(backend);
    const provider = await createApprovedApplicant(backend, verifier);
    await verifier.callFunction('setTick', { providerId: provider.id, ticked: true });
  });

  test('gets no reminder 31 days before', async () => {
    await runJobAt('2027-10-30T10:00:00Z');

    expect(await backend.listDocuments('notices', { kind: 'certificate_expiring' })).toEqual([]);
  });

  test('gets one reminder 30 days before', async () => {
    await runJobAt('2027-10-31T10:00:00Z');
    await runJobAt('2027-10-31T11:00:00Z');

    expect(await backend.listDocuments('notices', { kind: 'certificate_expiring' })).toMatchObject([
      { translationParams: { expiresOn: '2027-11-30' } },
    ]);
  });

  test('keeps the tick through its last day', async () => {
    await runJobAt('2027-11-30T21:59:00Z');

    expect(await backend.listDocuments('providers')).toMatchObject([{ ticked: true }]);
  });

  test('loses the tick at midnight in Cairo, and the provider stays verified', async () => {
    await runJobAt('2027-11-30T22:00:00Z');

    expect(await backend.listDocuments('providers')).toMatchObject([{ ticked: false, verificationStatus: 'verified' }]);
  });

  test('has its expiry recorded once by two concurrent runs', async () => {
    await Promise.all([runJobAt('2027-12-01T10:00:00Z'), runJobAt('2027-12-01T10:00:00Z')]);

    expect(await backend.listDocuments('auditLog', { action: 'certificate_expired' })).toMatchObject([
      { verifierId: null },
    ]);
  });
});
