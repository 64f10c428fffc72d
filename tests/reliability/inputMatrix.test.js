import { NOW } from '../support/builders.js';
import { createBackend } from '../support/createBackend.js';
import { dumpDatabase } from '../support/dumpDatabase.js';
import { expectRefusal } from '../support/expectRefusal.js';
import { createProvider, createRider, createVerifier } from '../support/factories.js';
import { CALLABLES } from './inputMatrixCallables.js';
import { listInvalidInputs } from './inputMatrixValues.js';

const ACCOUNT_FACTORIES = { rider: createRider, pro: createProvider, verifier: createVerifier };
const NON_OBJECT_INPUTS = ['text', 1, true, []].map((input) => ({
  description: `the input is ${JSON.stringify(input)}`,
  input,
}));

let backend;
const accountsByRole = {};

beforeAll(async () => {
  backend = createBackend();
  backend.clock.setNow(NOW);
  for (const [role, createAccount] of Object.entries(ACCOUNT_FACTORIES))
    accountsByRole[role] = await createAccount(backend);
});

afterAll(() => backend.dispose());

/** Returns 'accepted', the refusal's reason, or 'internal' for an error that reaches the app without a reason. */
function getOutcome(callPromise) {
  return callPromise.then(
    () => 'accepted',
    (error) => error.details?.reason ?? 'internal',
  );
}

test('the table lists every callable', () => {
  const callableNames = Object.keys(backend.functions).filter(
    (name) => backend.functions[name].__endpoint.callableTrigger,
  );

  expect(Object.keys(CALLABLES).sort()).toEqual(callableNames.sort());
});

describe.each(Object.entries(CALLABLES))('%s', (name, { roles, input: validInput, optionalFields }) => {
  const [allowedRole] = roles;
  let documentsBefore;

  beforeAll(async () => {
    documentsBefore = await dumpDatabase(backend);
  });

  test('refuses every invalid input with invalid_input and writes nothing', async () => {
    const invalidCases = [...NON_OBJECT_INPUTS, ...listInvalidInputs(validInput, optionalFields)];

    const results = await Promise.all(
      invalidCases.map(async ({ description, input }) => ({
        description,
        outcome: await getOutcome(accountsByRole[allowedRole].callFunction(name, input)),
      })),
    );

    expect(results.filter(({ outcome }) => outcome !== 'invalid_input')).toEqual([]);
    expect(await dumpDatabase(backend)).toEqual(documentsBefore);
  });

  test(`refuses a guest and every role but ${roles.join(', ')} and writes nothing`, async () => {
    const otherRoles = Object.keys(accountsByRole).filter((role) => !roles.includes(role));

    await expectRefusal(backend.functions[name].run({ data: validInput }), 'sign_in_required');
    for (const role of otherRoles)
      await expectRefusal(accountsByRole[role].callFunction(name, validInput), 'wrong_role');

    expect(await dumpDatabase(backend)).toEqual(documentsBefore);
  });

  // The control: without it, a wrong table entry would be refused in every case above, and pass.
  test.each(roles)('takes the valid input from a %s to the operation', async (role) => {
    const caller = await ACCOUNT_FACTORIES[role](backend);

    expect(await getOutcome(caller.callFunction(name, validInput))).not.toMatch(
      /^(internal|invalid_input|wrong_role)$/,
    );
  });
});

test('text that was cut inside an emoji is stored with a replacement character', async () => {
  const { reportId } = await accountsByRole.rider.callFunction('createReport', {
    ...CALLABLES.createReport.input,
    targetId: accountsByRole.pro.id,
    details: '🪁🪁'.slice(0, 3),
  });

  expect(await backend.readDocument(`reports/${reportId}`)).toMatchObject({ details: '🪁\ufffd' });
});
