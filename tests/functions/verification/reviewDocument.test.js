import { NOW } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createVerifier } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import {
  approveDocument,
  createApprovedApplicant,
  createPendingApplicant,
  rejectDocument,
  uploadDocument,
} from './verificationSupport.js';

const backend = setUpBackend();
let verifier;
let provider;

function readProvider() {
  return backend.readDocument(`providers/${provider.id}`);
}

beforeEach(async () => {
  verifier = await createVerifier(backend);
});

describe('a first submission', () => {
  beforeEach(async () => {
    provider = await createPendingApplicant(backend);
  });

  test('stays pending while one document is unreviewed', async () => {
    await approveDocument(verifier, provider.documentIds.certificate);

    expect(await readProvider()).toMatchObject({ verificationStatus: 'pending', reviewRequestedAt: NOW });
  });

  test('is verified, without the tick, once every document is approved', async () => {
    await approveDocument(verifier, provider.documentIds.certificate);
    await verifier.callFunction('reviewDocument', { documentId: provider.documentIds.id, decision: 'approved' });

    expect(await readProvider()).toMatchObject({
      verificationStatus: 'verified',
      ticked: false,
      reviewRequestedAt: null,
    });
  });

  test('is verified once when its two documents are approved concurrently', async () => {
    await Promise.all(Object.values(provider.documentIds).map((documentId) => approveDocument(verifier, documentId)));

    expect(await backend.listDocuments('notices', { kind: 'verification_approved' })).toHaveLength(1);
  });

  test('keeps the certificate number off the public provider document', async () => {
    await approveDocument(verifier, provider.documentIds.certificate);

    const document = await backend.readDocument(`documents/${provider.documentIds.certificate}`);
    expect(document.certificateNumber).toBe('482117');
    expect((await readProvider()).certificate).toEqual({ issuer: 'IKO', expiresOn: '2027-11-30' });
  });

  test('is rejected with the reason of a rejected document', async () => {
    await rejectDocument(verifier, provider.documentIds.id, 'Blurred');

    expect(await readProvider()).toMatchObject({
      verificationStatus: 'rejected',
      rejectionReason: 'Blurred',
      reviewRequestedAt: null,
    });
  });

  test('stays rejected when the remaining document is approved', async () => {
    await rejectDocument(verifier, provider.documentIds.id);
    await approveDocument(verifier, provider.documentIds.certificate);

    expect(await readProvider()).toMatchObject({ verificationStatus: 'rejected' });
  });

  test('is verified after the rejected document is replaced and resubmitted', async () => {
    await rejectDocument(verifier, provider.documentIds.id);
    const replacementId = await uploadDocument(backend, provider, 'id');
    await provider.callFunction('submitVerification');

    await approveDocument(verifier, replacementId);
    await approveDocument(verifier, provider.documentIds.certificate);

    expect(await readProvider()).toMatchObject({ verificationStatus: 'verified', rejectionReason: null });
  });

  test('gets an audit entry and a notice for a decision', async () => {
    await rejectDocument(verifier, provider.documentIds.id, 'Blurred');

    const details = { documentKind: 'id', reason: 'Blurred' };
    expect(await backend.listDocuments('auditLog')).toMatchObject([
      { providerId: provider.id, verifierId: verifier.id, action: 'document_rejected', createdAt: NOW, ...details },
    ]);
    expect(await backend.listDocuments('notices')).toMatchObject([
      { userId: provider.id, kind: 'document_rejected', translationParams: details },
    ]);
  });

  test('cannot be rejected without a reason', async () => {
    await expectRefusal(rejectDocument(verifier, provider.documentIds.id, ' '), 'invalid_input', { path: 'reason' });
  });

  test('cannot have its certificate approved without the details', async () => {
    const input = { documentId: provider.documentIds.certificate, decision: 'approved' };

    await expectRefusal(verifier.callFunction('reviewDocument', input), 'certificate_details_required');
  });

  test('cannot have an expired certificate approved', async () => {
    const approval = approveDocument(verifier, provider.documentIds.certificate, { expiresOn: '2027-03-09' });

    await expectRefusal(approval, 'certificate_expired');
  });

  test('cannot have a document decided twice', async () => {
    await approveDocument(verifier, provider.documentIds.id);

    await expectRefusal(rejectDocument(verifier, provider.documentIds.id), 'document_not_pending');
  });

  test('cannot be approved by its own provider', async () => {
    await expectRefusal(approveDocument(provider, provider.documentIds.id), 'wrong_role');
  });
});

describe('a renewal', () => {
  let renewalId;

  beforeEach(async () => {
    provider = await createApprovedApplicant(backend, verifier);
    await verifier.callFunction('setTick', { providerId: provider.id, ticked: true });
    renewalId = await uploadDocument(backend, provider, 'certificate');
    await provider.callFunction('submitVerification');
  });

  test('enters the queue while the provider stays verified', async () => {
    expect(await readProvider()).toMatchObject({
      verificationStatus: 'verified',
      ticked: true,
      reviewRequestedAt: NOW,
    });
  });

  test('supersedes the previous certificate when approved', async () => {
    await approveDocument(verifier, renewalId, { expiresOn: '2028-11-30' });

    expect((await readProvider()).certificate.expiresOn).toBe('2028-11-30');
    expect(await backend.listDocuments('documents', { kind: 'certificate' })).toMatchObject([{ id: renewalId }]);
    expect(backend.mediaStore.listKeys()).toHaveLength(2);
  });

  test('leaves the provider verified when rejected', async () => {
    await rejectDocument(verifier, renewalId);

    expect(await readProvider()).toMatchObject({
      verificationStatus: 'verified',
      ticked: true,
      reviewRequestedAt: null,
    });
  });
});
