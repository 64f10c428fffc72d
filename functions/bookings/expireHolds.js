import { addMinutes } from 'date-fns/addMinutes';
import * as logger from 'firebase-functions/logger';

import { syncBookingPayments } from '../payments/syncPayment.js';
import { forEachDocument } from '../runtime/forEachDocument.js';
import { endHold } from './endHold.js';

/** How long an unreachable gateway can extend a hold. A payment that is discovered later is refunded. */
const GATEWAY_GRACE_MINUTES = 30;

async function expireHold(dependencies, { id: bookingId, holdExpiresAt }) {
  try {
    await syncBookingPayments(dependencies, bookingId);
  } catch (error) {
    if (dependencies.clock.getNow() <= addMinutes(holdExpiresAt, GATEWAY_GRACE_MINUTES)) throw error;
    logger.warn(`expiring booking "${bookingId}" with an unknown payment status`, error);
  }
  await endHold(dependencies, { bookingId, role: 'system' });
}

export function expireHolds(dependencies) {
  const { db, clock } = dependencies;
  const query = db.collection('bookings').where('status', '==', 'held').where('holdExpiresAt', '<=', clock.getNow());
  return forEachDocument(query, (booking) => expireHold(dependencies, booking));
}
