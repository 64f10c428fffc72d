import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { buildBooking } from '../../support/builders.js';
import { createProvider, createRider } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();
const EMAIL = 'nour@bahari.test';

function runScript(name, ...scriptArguments) {
  return promisify(execFile)(process.execPath, [`scripts/${name}.js`, ...scriptArguments], { env: process.env });
}

function expectFailure(scriptPromise, expectedText) {
  return expect(scriptPromise).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(expectedText) });
}

describe('grantVerifierRole', () => {
  function grantRole(email = EMAIL) {
    return runScript('grantVerifierRole', '--project', backend.projectId, email);
  }

  test('registers an account that has no user document as a verifier', async () => {
    const { uid } = await backend.auth.createUser({ email: EMAIL, displayName: 'Nour Adel' });

    await grantRole('Nour@Bahari.test ');

    expect((await backend.auth.getUser(uid)).customClaims).toEqual({ role: 'verifier' });
    expect(await backend.readDocument(`users/${uid}`)).toMatchObject({ role: 'verifier', name: 'Nour Adel' });
  });

  test('changes the role of a rider', async () => {
    const { id: uid } = await createRider(backend);
    await backend.auth.createUser({ uid, email: EMAIL });

    await grantRole();

    expect((await backend.auth.getUser(uid)).customClaims).toEqual({ role: 'verifier' });
    expect(await backend.readDocument(`users/${uid}`)).toMatchObject({ role: 'verifier', name: 'Lena Vogel' });
  });

  test('refuses a rider who has bookings', async () => {
    const { id: uid } = await createRider(backend);
    await backend.auth.createUser({ uid, email: EMAIL });
    await backend.writeDocument('bookings', buildBooking({ riderId: uid }));

    await expectFailure(grantRole(), 'has bookings');
  });

  test('refuses a professional', async () => {
    await backend.auth.createUser({ uid: (await createProvider(backend)).id, email: EMAIL });

    await expectFailure(grantRole(), 'has role "pro"');
  });

  test('names an email that has no account', async () => {
    await expectFailure(grantRole(), 'No account has email "nour@bahari.test"');
  });
});

describe('seedSpots', () => {
  test('writes the 10 spots and keeps an existing providerCount', async () => {
    await backend.writeDocument('spots', { id: 'dahab', providerCount: 3 });

    await runScript('seedSpots', '--project', backend.projectId);

    expect(await backend.listDocuments('spots', { providerCount: 0 })).toHaveLength(9);
    expect(await backend.readDocument('spots/dahab')).toMatchObject({ name: 'Dahab', lat: 28.477, providerCount: 3 });
  });

  test('prints its usage without --project', async () => {
    await expectFailure(runScript('seedSpots'), 'Usage: node scripts/seedSpots.js --project <id>');
  });
});
