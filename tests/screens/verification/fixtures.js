import { buildProvider, NOW } from '../../support/builders.js';

export function buildDocument({ kind = 'certificate', ...overrides } = {}) {
  return {
    id: `${kind}-1`,
    providerId: 'pro-1',
    kind,
    fileKey: `documents/${kind}-1`,
    mime: kind === 'id' ? 'image/jpeg' : 'application/pdf',
    status: 'pending',
    uploadedAt: new Date('2027-03-08T07:00:00Z'),
    reviewedBy: null,
    rejectionReason: null,
    certificate: null,
    certificateNumber: null,
    ...overrides,
  };
}

export function buildRequiredDocuments(status) {
  return [buildDocument({ status }), buildDocument({ kind: 'id', status })];
}

export function buildNewProvider(overrides) {
  return buildProvider({ verificationStatus: 'none', ticked: false, certificate: null, ...overrides });
}

export function buildPendingProvider(overrides) {
  const reviewRequestedAt = new Date('2027-03-08T07:00:00Z');
  return buildNewProvider({ verificationStatus: 'pending', reviewRequestedAt, ...overrides });
}

export function buildAuditEntry({ action, ...overrides }) {
  return {
    id: action,
    providerId: 'pro-1',
    verifierId: 'verifier-1',
    action,
    documentKind: null,
    reason: null,
    createdAt: NOW,
    ...overrides,
  };
}
