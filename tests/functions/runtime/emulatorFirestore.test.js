import { GrpcStatus } from 'firebase-admin/firestore';

import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();

test('a transaction that the emulator has closed is retried', async () => {
  const closedError = Object.assign(new Error('Transaction is invalid or closed.'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  const runAttempt = jest.fn().mockRejectedValueOnce(closedError).mockResolvedValue('committed');

  expect(await backend.db.runTransaction(runAttempt)).toBe('committed');
});
