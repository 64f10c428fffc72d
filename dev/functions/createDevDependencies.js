import { getAuth } from 'firebase-admin/auth';

import { createAdjustableClock } from './fakes/createAdjustableClock.js';
import { createFakeMediaStore } from './fakes/createFakeMediaStore.js';
import { createFakePaymentGateway } from './fakes/createFakePaymentGateway.js';
import { createFakePushService } from './fakes/createFakePushService.js';
import { createFaultInjector } from './fakes/createFaultInjector.js';
import { getEmulatorFirestore } from './getEmulatorFirestore.js';

export function createDevDependencies(adminApp) {
  const clock = createAdjustableClock();
  const faultInjector = createFaultInjector();
  return {
    db: getEmulatorFirestore(adminApp),
    auth: getAuth(adminApp),
    clock,
    faultInjector,
    paymentGateway: faultInjector.wrapService(createFakePaymentGateway(clock)),
    mediaStore: faultInjector.wrapService(createFakeMediaStore(clock)),
    pushService: faultInjector.wrapService(createFakePushService()),
  };
}
