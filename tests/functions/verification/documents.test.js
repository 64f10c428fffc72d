import { NOW } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { createProvider, createRider, createVerifier } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { createApplicant, createPendingApplicant, rejectDocument, uploadDocument } from './verificationSupport.js';

const backend = setUpBackend();

describe('submitVerification', () => {
  test('puts the provider and their documents in the review queue', async () => {
    await createPendingApplicant(backend);

    const [provider] = await backend.listDocuments('providers');
    expect(provider).toMatchObject({ verificationStatus: 'pending', reviewRequestedAt: NOW });
    expect(await backend.listDocuments('documents')).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
  });

  test.each([
    ['id', 'certificate_required'],
    ['certificate', 'id_required'],
  ])('refuses a lone %s with %s', async (kind, reason) => {
    const provider = await createApplicant(backend, [kind]);

    await expectRefusal(provider.callFunction('submitVerification'), reason);
  });

  test('refuses a second submission with nothing new', async () => {
    const provider = await createPendingApplicant(backend);

    await expectRefusal(provider.callFunction('submitVerification'), 'nothing_to_submit');
  });

  test('keeps the queue position when a document is added', async () => {
    const provider = await createPendingApplicant(backend);
    backend.clock.setNow('2027-03-11T08:00:00Z');
    await uploadDocument(backend, provider, 'other');

    await provider.callFunction('submitVerification');

    expect(await backend.listDocuments('providers')).toMatchObject([{ reviewRequestedAt: NOW }]);
  });

  test('refuses a resubmission until the rejected ID is replaced', async () => {
    const provider = await createPendingApplicant(backend);
    await rejectDocument(await createVerifier(backend), provider.documentIds.id);

    await expectRefusal(provider.callFunction('submitVerification'), 'id_required');
  });

  test('accepts a resubmission without the rejected optional document', async () => {
    const provider = await createPendingApplicant(backend, ['certificate', 'id', 'other']);
    await rejectDocument(await createVerifier(backend), provider.documentIds.other);
    await provider.callFunction('removeDocument', { documentId: provider.documentIds.other });

    await provider.callFunction('submitVerification');

    expect(await backend.listDocuments('providers')).toMatchObject([{ verificationStatus: 'pending' }]);
  });
});

describe('removeDocument', () => {
  test('deletes an unsubmitted document and its file', async () => {
    const provider = await createApplicant(backend, ['id']);

    await provider.callFunction('removeDocument', { documentId: provider.documentIds.id });

    expect(await backend.listDocuments('documents')).toEqual([]);
    expect(backend.mediaStore.listKeys()).toEqual([]);
  });

  test('refuses a submitted document', async () => {
    const { callFunction, documentIds } = await createPendingApplicant(backend);

    await expectRefusal(callFunction('removeDocument', { documentId: documentIds.id }), 'document_not_removable');
  });

  test("refuses another provider's document", async () => {
    const { documentIds } = await createApplicant(backend, ['id']);
    const otherProvider = await createProvider(backend);

    await expectRefusal(otherProvider.callFunction('removeDocument', { documentId: documentIds.id }), 'not_found');
  });
});

describe('getDocumentUrl', () => {
  async function downloadDocument(account, { documentIds }) {
    const { url } = await account.callFunction('getDocumentUrl', { documentId: documentIds.id });
    return backend.mediaStore.readFile(Object.fromEntries(new URL(url).searchParams));
  }

  test('serves the owner', async () => {
    const owner = await createApplicant(backend, ['id']);

    expect(await downloadDocument(owner, owner)).toMatchObject({ mime: 'application/pdf' });
  });

  test('serves a verifier', async () => {
    const owner = await createApplicant(backend, ['id']);

    expect(await downloadDocument(await createVerifier(backend), owner)).toMatchObject({ mime: 'application/pdf' });
  });

  test('refuses another provider', async () => {
    const owner = await createApplicant(backend, ['id']);

    await expectRefusal(downloadDocument(await createProvider(backend), owner), 'not_found');
  });

  test('refuses a rider', async () => {
    const owner = await createApplicant(backend, ['id']);

    await expectRefusal(downloadDocument(await createRider(backend), owner), 'wrong_role');
  });
});
