import { applyTransition } from '../bookings/applyTransition.js';
import { removeMessage } from '../chat/removeMessage.js';
import { addRefund, readDeposit } from '../payments/refundRecords.js';
import { removeReply, removeReview } from '../reviews/reviewRemoval.js';
import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { applyProviderRejection } from '../verification/rejectProvider.js';

function removeReportedContent(dependencies, transaction, { report }) {
  const removeTarget = report.targetType === 'review' ? removeReview : removeMessage;
  return removeTarget(dependencies, transaction, report.targetId);
}

function removeReportedReply(dependencies, transaction, { report }) {
  return removeReply(dependencies, transaction, report.targetId);
}

function rejectReportedProvider(dependencies, transaction, { report, verifierId, reason }) {
  return applyProviderRejection(dependencies, transaction, { providerId: report.providerId, verifierId, reason });
}

async function correctAttendance(dependencies, transaction, { report }) {
  const booking = await requireDocument(dependencies.db.doc(`bookings/${report.targetId}`), transaction);
  applyTransition(dependencies, transaction, { booking, action: 'correctAttendance', role: 'verifier' });
}

async function refundDeposit(dependencies, transaction, { report }) {
  const booking = await requireDocument(dependencies.db.doc(`bookings/${report.targetId}`), transaction);
  const { payment, refundableEgp } = await readDeposit(dependencies, transaction, booking);
  if (refundableEgp === 0) throw new RefusalError('already_refunded', `booking "${booking.id}" has refundableEgp 0`);
  addRefund(dependencies, transaction, { booking, payment, amountEgp: refundableEgp });
}

const RESOLUTION_HANDLERS = {
  remove_content: removeReportedContent,
  remove_reply: removeReportedReply,
  reject_provider: rejectReportedProvider,
  record_attendance: correctAttendance,
  refund_deposit: refundDeposit,
};

/**
 * Applies a `resolution` that upholds `report`. It reads first, so `transaction` must have no writes yet. Several
 * users can report one item, so a removal or rejection that is already in effect succeeds.
 */
export function applyResolution(dependencies, transaction, { resolution, ...decision }) {
  return RESOLUTION_HANDLERS[resolution](dependencies, transaction, decision);
}
