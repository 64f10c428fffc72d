import { addMinutes } from 'date-fns/addMinutes';

import { getCertificateReminderDate } from '../../functions/domain/verification.js';
import { storeMedia } from '../../functions/media/storeMedia.js';
import { SALMA, VERIFIER } from './demoAccounts.js';
import { createSampleCertificate } from './documents/createSampleCertificate.js';
import { createSampleId } from './documents/createSampleId.js';

const REJECTION_REASON = 'This certificate has expired. Please upload your current one.';

async function uploadDocuments(context, provider, certificate) {
  const uploadFile = async (kind, bytes) => (await storeMedia(context, { kind, bytes }, provider)).documentId;
  return {
    certificateId: await uploadFile('certificate', createSampleCertificate({ name: provider.name, ...certificate })),
    identityId: await uploadFile('id', createSampleId(provider.name)),
  };
}

async function reviewThroughOperations(context, { provider, certificate, certificateId, identityId }) {
  const callAsVerifier = (name, data) => {
    context.clock.setNow(addMinutes(context.clock.getNow(), 20));
    return context.callFunction(name, VERIFIER, data);
  };

  await context.callFunction('submitVerification', provider);
  if (provider.status === 'rejected') {
    await callAsVerifier('reviewDocument', { documentId: identityId, decision: 'approved' });
    await callAsVerifier('reviewDocument', {
      documentId: certificateId,
      decision: 'rejected',
      reason: REJECTION_REASON,
    });
  }
  if (provider.status === 'verified') {
    await callAsVerifier('reviewDocument', { documentId: identityId, decision: 'approved' });
    await callAsVerifier('reviewDocument', { documentId: certificateId, decision: 'approved', certificate });
    await callAsVerifier('setTick', { providerId: provider.uid, ticked: provider.ticked });
  }
}

/** Writes the outcome of an approval in one batch, which fires one trigger where the operations fire eight. */
function writeApproval(
  { db, clock },
  { provider, certificate: { number, ...certificate }, certificateId, identityId },
) {
  const approval = { status: 'approved', reviewedBy: VERIFIER.uid };
  return db
    .batch()
    .update(db.doc(`documents/${identityId}`), approval)
    .update(db.doc(`documents/${certificateId}`), { ...approval, certificate, certificateNumber: number })
    .update(db.doc(`providers/${provider.uid}`), {
      verificationStatus: 'verified',
      ticked: provider.ticked,
      certificate,
      certificateReminderOn: getCertificateReminderDate(certificate),
    })
    .create(db.collection('auditLog').doc(), {
      providerId: provider.uid,
      verifierId: VERIFIER.uid,
      action: 'verification_approved',
      documentKind: null,
      reason: null,
      createdAt: clock.getNow(),
    })
    .commit();
}

/** Brings one of DEMO_PROVIDERS to its `status`, with a sample certificate and ID. */
export async function seedVerification(context, provider) {
  const { uid, status, registeredDaysAgo } = provider;
  if (status === 'none') return;

  context.setHoursAgo(registeredDaysAgo * 24 - 1);
  const certificate = {
    issuer: 'IKO',
    number: '482117',
    expiresOn: context.getDate(status === 'rejected' ? -60 : 160),
  };
  const submission = { provider, certificate, ...(await uploadDocuments(context, provider, certificate)) };
  if (status === 'verified' && uid !== SALMA.uid) await writeApproval(context, submission);
  else await reviewThroughOperations(context, submission);
}
