import { getReportResolutions } from '../domain/reports.js';
import { addNotice } from '../notices/addNotice.js';
import { tryIssueRefunds } from '../payments/issueRefund.js';
import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { applyResolution } from './applyResolution.js';

function assertResolvable(report, resolution) {
  if (report.status !== 'open') {
    throw new RefusalError('report_resolved', `report "${report.id}" has status "${report.status}"`);
  }
  if (!getReportResolutions(report).includes(resolution)) {
    const message = `resolution "${resolution}" does not apply to ${report.targetType} report "${report.id}"`;
    throw new RefusalError('resolution_not_applicable', message);
  }
}

function closeReport(dependencies, transaction, { report, resolution, reason, verifierId }) {
  const { db, clock } = dependencies;
  const { id, reporterId, providerId, targetType, targetId } = report;
  const outcome = resolution === 'dismiss' ? 'report_dismissed' : 'report_upheld';

  // The reason may name either party, so it stays on the report, where account deletion finds it.
  transaction.update(db.doc(`reports/${id}`), { status: 'resolved', resolution, resolutionReason: reason });
  transaction.create(db.collection('auditLog').doc(), {
    providerId,
    verifierId,
    action: outcome,
    reportId: id,
    documentKind: null,
    reason: null,
    createdAt: clock.getNow(),
  });
  if (reporterId) {
    const bookingId = targetType === 'booking' ? targetId : null;
    addNotice(dependencies, transaction, { userId: reporterId, kind: outcome, bookingId });
  }
}

export async function resolveReport(dependencies, { reportId, resolution, reason }, caller) {
  const { db } = dependencies;
  const { targetId } = await db.runTransaction(async (transaction) => {
    await requireActiveUser(dependencies, transaction, caller.uid);
    const report = await requireDocument(db.doc(`reports/${reportId}`), transaction);
    assertResolvable(report, resolution);

    const decision = { report, resolution, reason, verifierId: caller.uid };
    if (resolution !== 'dismiss') await applyResolution(dependencies, transaction, decision);
    closeReport(dependencies, transaction, decision);
    return report;
  });
  if (resolution === 'refund_deposit') await tryIssueRefunds(dependencies, targetId);
}
