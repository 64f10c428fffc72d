import { GrpcStatus } from 'firebase-admin/firestore';
import { object } from 'yup';

import { idSchema } from '../../../functions/domain/schemas/fields.js';
import { ANY_SIGNED_IN_USER } from '../../../functions/runtime/authorizeCaller.js';
import { createDefiners } from '../../../functions/runtime/createDefiners.js';
import { buildUser } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();
const RIDER_AUTH = { uid: 'rider-1', token: { role: 'rider' } };
let runOperation;

beforeEach(async () => {
  runOperation = jest.fn();
  await backend.writeDocument('users', buildUser());
});

describe('defineCallable', () => {
  function callOperation({ roles = ['rider'], auth = RIDER_AUTH, data = { slotId: 'slot-1' } } = {}) {
    const schema = object({ slotId: idSchema.required() });
    return createDefiners(backend).defineCallable(roles, schema, runOperation).run({ auth, data });
  }

  test('passes the parsed input and the caller to the operation', async () => {
    runOperation.mockImplementation((dependencies, input, caller) => ({ input, caller }));

    expect(await callOperation({ data: { slotId: 'slot-1', priceEgp: 1 } })).toEqual({
      input: { slotId: 'slot-1' },
      caller: { uid: 'rider-1', role: 'rider', user: buildUser() },
    });
  });

  test('answers with an empty object when the operation returns nothing', async () => {
    expect(await callOperation()).toEqual({});
  });

  test.each([
    ['a guest', { auth: null }, 'sign_in_required'],
    ['a guest where no role is needed', { auth: null, roles: ANY_SIGNED_IN_USER }, 'sign_in_required'],
    ['another role', { roles: ['pro'] }, 'wrong_role'],
    ['a token without a role', { auth: { uid: 'rider-1', token: {} } }, 'wrong_role'],
    ['the token of a deleted user', { auth: { ...RIDER_AUTH, uid: 'rider-2' } }, 'account_deleted'],
    ['invalid input', { data: { slotId: 'a/b' } }, 'invalid_input'],
  ])('refuses %s before the operation runs', async (_, request, reason) => {
    await expectRefusal(callOperation(request), reason);

    expect(runOperation).not.toHaveBeenCalled();
  });

  test('answers retry_later when contention exhausts the retries of a transaction', async () => {
    runOperation.mockRejectedValue(Object.assign(new Error('too much contention'), { code: GrpcStatus.ABORTED }));

    await expectRefusal(callOperation(), 'retry_later');
  });

  test('does not present an unexpected error as a refusal', async () => {
    const error = new TypeError('slot is undefined');
    runOperation.mockRejectedValue(error);

    await expect(callOperation()).rejects.toBe(error);
  });
});

describe('defineWriteTrigger', () => {
  test('passes parsed documents, and null for a side that does not exist', async () => {
    const [before, after] = await backend.db.getAll(backend.db.doc('users/missing'), backend.db.doc('users/rider-1'));
    const trigger = createDefiners(backend).defineWriteTrigger('users/{uid}', (dependencies, change) => change);

    expect(trigger.run({ data: { before, after } })).toEqual({ before: null, after: buildUser() });
  });
});
