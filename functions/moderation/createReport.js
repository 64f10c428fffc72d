import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { readDocuments } from '../runtime/documents.js';
import { checkRateLimit } from '../runtime/rateLimits.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { requireReportTarget } from './requireReportTarget.js';

async function findOpenReport({ db }, transaction, { reporterId, targetType, targetId }) {
  const query = db
    .collection('reports')
    .where('reporterId', '==', reporterId)
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId)
    .where('status', '==', 'open');
  const [report] = await readDocuments(query.limit(1), transaction);
  return report;
}

/** An identical report is a retry. A different one is refused, so that its text is not dropped unnoticed. */
function assertSameReport(openReport, { category, details }) {
  if (openReport.category === category && openReport.details === details) return;
  throw new RefusalError('already_reported', `report "${openReport.id}" on "${openReport.targetId}" is still open`);
}

export function createReport(dependencies, input, caller) {
  const { db, clock } = dependencies;
  const { targetType, targetId, category, details } = input;
  const reporterId = caller.uid;

  return db.runTransaction(async (transaction) => {
    await requireActiveUser(dependencies, transaction, reporterId);
    const openReport = await findOpenReport(dependencies, transaction, { reporterId, targetType, targetId });
    if (openReport) {
      assertSameReport(openReport, input);
      return { reportId: openReport.id };
    }

    const target = await requireReportTarget(dependencies, transaction, { targetType, targetId, caller });
    const countReport = await checkRateLimit(dependencies, transaction, { limitName: 'report', userId: reporterId });
    countReport();

    const reportReference = db.collection('reports').doc();
    transaction.create(reportReference, {
      ...target,
      reporterId,
      targetType,
      targetId,
      category,
      details,
      status: 'open',
      resolution: null,
      resolutionReason: '',
      createdAt: clock.getNow(),
    });
    return { reportId: reportReference.id };
  });
}
