// The production adapters. No vendor is chosen, so these fail closed until an operator replaces them; see
// docs/deployment.md.
import * as logger from 'firebase-functions/logger';

import { RefusalError } from './runtime/RefusalError.js';

function createUnconfiguredAdapter(interfaceName, methodNames) {
  async function refuseCall() {
    throw new RefusalError('service_not_configured', `functions/adapters.js has no ${interfaceName} adapter`);
  }
  return Object.fromEntries(methodNames.map((methodName) => [methodName, refuseCall]));
}

export const paymentGateway = createUnconfiguredAdapter('PaymentGateway', [
  'createPayment',
  'getPayment',
  'refundPayment',
  'getRefund',
]);

export const mediaStore = createUnconfiguredAdapter('MediaStore', ['put', 'getUrl', 'deleteFile']);

/** Skips instead of refusing, because the notice in Firestore is the source of truth. */
export const pushService = {
  async send(userId) {
    logger.info(`push to user "${userId}" skipped: functions/adapters.js has no PushService adapter`);
  },
};
