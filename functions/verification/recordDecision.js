import { addNotice } from '../notices/addNotice.js';

/** Adds the audit entry and the provider's notice for `action`, one of AUDIT_ACTIONS. */
export function recordDecision(
  dependencies,
  transaction,
  { providerId, action, verifierId = null, documentKind = null, reason = null },
) {
  const { db, clock } = dependencies;
  const entry = { providerId, verifierId, action, documentKind, reason, createdAt: clock.getNow() };
  transaction.create(db.collection('auditLog').doc(), entry);
  addNotice(dependencies, transaction, { userId: providerId, kind: action, values: entry, providerId });
}
