import {
  getCertificateReminderDate,
  getRejectedProviderFields,
  getSupersededDocuments,
  hasPendingDocument,
  isCertificateExpired,
} from '../domain/verification.js';
import { deleteDiscardedFiles, discardDocument } from '../media/mediaFiles.js';
import { addWaitlistTask, notifyWaitingRiders } from '../notices/notifyWaitingRiders.js';
import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { readVerification } from './readVerification.js';
import { recordDecision } from './recordDecision.js';

function recordCertificate({ db, clock }, transaction, { document, certificate }) {
  if (!certificate) {
    throw new RefusalError('certificate_details_required', `approving documentId "${document.id}" needs certificate`);
  }
  if (isCertificateExpired({ certificate, now: clock.getNow() })) {
    throw new RefusalError('certificate_expired', `certificate.expiresOn (${certificate.expiresOn}) is in the past`);
  }

  // The provider document is public, so the number stays on the private document.
  const { number: certificateNumber, ...publicFields } = certificate;
  transaction.update(db.doc(`documents/${document.id}`), { certificate: publicFields, certificateNumber });
  transaction.update(db.doc(`providers/${document.providerId}`), {
    certificate: publicFields,
    certificateReminderOn: getCertificateReminderDate(certificate),
  });
}

function approveDocument(dependencies, transaction, { provider, document, otherDocuments, verifierId, certificate }) {
  const { db } = dependencies;
  const providerReference = db.doc(`providers/${provider.id}`);
  const decision = { providerId: provider.id, verifierId };

  if (document.kind === 'certificate') recordCertificate(dependencies, transaction, { document, certificate });
  transaction.update(db.doc(`documents/${document.id}`), { status: 'approved', reviewedBy: verifierId });
  recordDecision(dependencies, transaction, { ...decision, action: 'document_approved', documentKind: document.kind });
  for (const supersededDocument of getSupersededDocuments({ documents: otherDocuments, kind: document.kind })) {
    discardDocument(dependencies, transaction, supersededDocument);
  }

  if (hasPendingDocument(otherDocuments)) return;
  transaction.update(providerReference, { reviewRequestedAt: null });
  if (provider.verificationStatus === 'pending') {
    transaction.update(providerReference, { verificationStatus: 'verified' });
    recordDecision(dependencies, transaction, { ...decision, action: 'verification_approved' });
    if (!provider.awayUntil) addWaitlistTask(dependencies, transaction, provider.id);
  }
}

/** Rejects a pending provider too. A verified provider, whose document is a renewal, stays verified. */
function rejectDocument(dependencies, transaction, { provider, document, otherDocuments, verifierId, reason }) {
  const { db } = dependencies;
  const providerReference = db.doc(`providers/${provider.id}`);
  const decision = { providerId: provider.id, verifierId, documentKind: document.kind, reason };

  const documentFields = { status: 'rejected', reviewedBy: verifierId, rejectionReason: reason };
  transaction.update(db.doc(`documents/${document.id}`), documentFields);
  recordDecision(dependencies, transaction, { ...decision, action: 'document_rejected' });

  if (provider.verificationStatus === 'pending') {
    transaction.update(providerReference, getRejectedProviderFields(reason));
  } else if (!hasPendingDocument(otherDocuments)) {
    transaction.update(providerReference, { reviewRequestedAt: null });
  }
}

export async function reviewDocument(dependencies, { documentId, decision, reason, certificate }, caller) {
  const { db } = dependencies;
  const providerId = await db.runTransaction(async (transaction) => {
    await requireActiveUser(dependencies, transaction, caller.uid);
    const document = await requireDocument(db.doc(`documents/${documentId}`), transaction);
    if (document.status !== 'pending') {
      throw new RefusalError('document_not_pending', `documentId "${documentId}" has status "${document.status}"`);
    }
    const { provider, documents } = await readVerification(dependencies, transaction, document.providerId);

    const otherDocuments = documents.filter(({ id }) => id !== documentId);
    const review = { provider, document, otherDocuments, verifierId: caller.uid };
    if (decision === 'approved') approveDocument(dependencies, transaction, { ...review, certificate });
    else rejectDocument(dependencies, transaction, { ...review, reason });
    return provider.id;
  });
  await deleteDiscardedFiles(dependencies, providerId);
  await notifyWaitingRiders(dependencies, providerId);
}
