import { addDaysToDate, getCoastDate } from './coastTime.js';

export const MAX_OTHER_DOCUMENTS = 10;
const CERTIFICATE_REMINDER_DAYS = 30;

/** The `auditLog.action` of each verification decision, which is also the kind of the provider's notice. */
export const AUDIT_ACTIONS = [
  'document_approved',
  'document_rejected',
  'verification_approved',
  'verification_rejected',
  'tick_granted',
  'tick_removed',
  'certificate_expired',
];

export function isProviderTypeLocked(provider) {
  return provider.verificationStatus !== 'none';
}

/** A certificate is valid through its `expiresOn` date. */
export function isCertificateExpired({ certificate, now }) {
  return certificate.expiresOn < getCoastDate(now);
}

export function getCertificateReminderDate(certificate) {
  return addDaysToDate(certificate.expiresOn, -CERTIFICATE_REMINDER_DAYS);
}

export function getRejectedProviderFields(rejectionReason) {
  return { verificationStatus: 'rejected', rejectionReason, reviewRequestedAt: null, ticked: false };
}

export function canRejectProvider({ verificationStatus }) {
  return verificationStatus === 'pending' || verificationStatus === 'verified';
}

export function hasPendingDocument(documents) {
  return documents.some((document) => document.status === 'pending');
}

export function isDocumentRemovable(document) {
  return document.status === 'uploaded' || document.status === 'rejected';
}

/** Returns why `provider`, who has `documents`, cannot upload a document of `kind`, or null if they can. */
export function getUploadRefusalReason({ provider, documents, kind }) {
  const documentsOfKind = documents.filter((document) => document.kind === kind);
  if (kind === 'other') return documentsOfKind.length < MAX_OTHER_DOCUMENTS ? null : 'too_many_documents';

  return provider.reviewRequestedAt && hasPendingDocument(documentsOfKind) ? 'document_under_review' : null;
}

/** Returns the documents that a new upload of `kind` replaces. An approved one stays until its renewal is approved. */
export function getReplacedDocuments({ documents, kind }) {
  if (kind === 'other') return [];
  return documents.filter((document) => document.kind === kind && document.status !== 'approved');
}

/** Returns the documents that the approval of a newer one of `kind` supersedes. */
export function getSupersededDocuments({ documents, kind }) {
  if (kind === 'other') return [];
  return documents.filter((document) => document.kind === kind && document.status === 'approved');
}

/** Returns why `provider` cannot submit `documents` for review, or null if they can. */
export function getSubmissionRefusalReason({ provider, documents }) {
  const hasKind = (kind) => documents.some((document) => document.kind === kind && document.status !== 'rejected');
  if (!hasKind('certificate')) return 'certificate_required';
  if (!hasKind('id')) return 'id_required';
  if (documents.some((document) => document.status === 'uploaded')) return null;

  // A rejection takes the provider out of the queue, and can leave other documents pending.
  return hasPendingDocument(documents) && !provider.reviewRequestedAt ? null : 'nothing_to_submit';
}

/** Returns why `provider` cannot be granted the tick at `now`, or null if they can. */
export function getTickRefusalReason({ provider, now }) {
  const { verificationStatus, certificate } = provider;
  if (verificationStatus !== 'verified') return 'tick_needs_verification';
  if (!certificate) return 'tick_needs_certificate';
  return isCertificateExpired({ certificate, now }) ? 'certificate_expired' : null;
}
