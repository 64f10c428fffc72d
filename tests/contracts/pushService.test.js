import { createFakePushService } from '../../dev/functions/fakes/createFakePushService.js';
import { describePushServiceContract } from './pushServiceContract.js';

describe('the fake PushService', () => {
  describePushServiceContract(() => {
    const pushService = createFakePushService();
    const registerDevice = (userId) => () => pushService.listPushes().filter((push) => push.userId === userId);
    return { pushService, registerDevice };
  });
});
