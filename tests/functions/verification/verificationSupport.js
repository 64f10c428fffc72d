import { storeMedia } from '../../../functions/media/storeMedia.js';
import { createProvider } from '../../support/factories.js';
import { PDF_BYTES } from '../media/sampleFiles.js';

const CERTIFICATE = { issuer: 'IKO', number: '482117', expiresOn: '2027-11-30' };

export async function uploadDocument(backend, provider, kind) {
  return (await storeMedia(backend, { kind, bytes: PDF_BYTES }, { uid: provider.id, role: 'pro' })).documentId;
}

/** Creates a provider who has uploaded a document of each of `kinds`. `documentIds` maps a kind to its id. */
export async function createApplicant(backend, kinds = ['certificate', 'id']) {
  const provider = await createProvider(backend, { verificationStatus: 'none', ticked: false, certificate: null });
  const documentIds = {};
  for (const kind of kinds) documentIds[kind] = await uploadDocument(backend, provider, kind);
  return { ...provider, documentIds };
}

export async function createPendingApplicant(backend, kinds) {
  const provider = await createApplicant(backend, kinds);
  await provider.callFunction('submitVerification');
  return provider;
}

export function approveDocument(verifier, documentId, certificateOverrides) {
  const certificate = { ...CERTIFICATE, ...certificateOverrides };
  return verifier.callFunction('reviewDocument', { documentId, decision: 'approved', certificate });
}

export function rejectDocument(verifier, documentId, reason = 'The photo is blurred.') {
  return verifier.callFunction('reviewDocument', { documentId, decision: 'rejected', reason });
}

export async function createApprovedApplicant(backend, verifier) {
  const provider = await createPendingApplicant(backend);
  await approveDocument(verifier, provider.documentIds.certificate);
  await approveDocument(verifier, provider.documentIds.id);
  return provider;
}
