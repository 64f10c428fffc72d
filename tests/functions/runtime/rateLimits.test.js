import { checkRateLimit } from '../../../functions/runtime/rateLimits.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

function countWrongCode(userId) {
  return backend.db.runTransaction(async (transaction) => {
    const countEvent = await checkRateLimit(backend, transaction, { limitName: 'wrongCheckInCode', userId });
    countEvent();
  });
}

describe('a user who reached a limit of 10 events in 10 minutes at 08:00', () => {
  beforeEach(async () => {
    for (let count = 0; count < 10; count += 1) await countWrongCode('pro-1');
  });

  test('is refused with the limit until the window has passed', async () => {
    backend.clock.setNow(new Date('2027-03-10T08:09:59Z'));

    await expectRefusal(countWrongCode('pro-1'), 'too_many_wrong_codes', { limit: 10, windowMinutes: 10 });
  });

  test('is accepted once the window has passed', async () => {
    backend.clock.setNow(new Date('2027-03-10T08:10:00Z'));

    await expect(countWrongCode('pro-1')).resolves.toBeUndefined();
  });

  test('does not affect another user', async () => {
    await expect(countWrongCode('pro-2')).resolves.toBeUndefined();
  });
});
