import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { PROJECT_ID } from '../../dev/emulators';
import { AUTH_EMULATOR_URL } from '../support/emulators/createLogin';
import { setUpClient } from '../support/emulators/setUpClient';
import { setUpEmulatorBackend } from '../support/emulators/setUpEmulatorBackend';
import { getClosedPorts } from '../support/emulators/unreachablePorts';

const REGISTRATION = { role: 'rider', name: 'Mia Sommer', locale: 'de' };

const client = setUpClient();
const backend = setUpEmulatorBackend();
const socialSignIn = { requestCredential: jest.fn() };
let api;
let credentials;
let session;

async function startApi(ports) {
  session = undefined;
  ({ api } = await client.startServices({ socialSignIn, ports }));
  api.subscribeToSession((reportedSession) => (session = reportedSession));
}

function waitForSession(expectedSession) {
  return waitFor(() => expect({ session }).toMatchObject({ session: expectedSession }));
}

function expectFailure(request, reason) {
  return expect(request).rejects.toMatchObject({ name: 'ServiceError', reason });
}

beforeEach(() => {
  credentials = { email: `${randomUUID()}@bahari.test`, password: 'north-wind' };
  return startApi();
});

describe('signUp', () => {
  test('creates the user and reports a session with the role', async () => {
    await api.signUp({ ...credentials, ...REGISTRATION });

    await waitForSession({ email: credentials.email, role: 'rider' });
    expect(await backend.readDocument(`users/${session.uid}`)).toMatchObject(REGISTRATION);
  });

  test("fails with email_in_use for another user's address", async () => {
    const { email } = await backend.createRider();

    await expectFailure(api.signUp({ ...credentials, ...REGISTRATION, email }), 'email_in_use');
  });
});

describe('a sign-up that stopped before registration', () => {
  beforeEach(() => expectFailure(api.signUp({ ...credentials, ...REGISTRATION, name: '' }), 'invalid_input'));

  test('is finished by signUp, with the password as last typed', async () => {
    const editedCredentials = { ...credentials, password: 'south-wind' };

    await api.signUp({ ...editedCredentials, ...REGISTRATION });

    await api.signOut();
    await waitForSession(null);
    await api.signIn(editedCredentials);
    await waitForSession({ role: 'rider' });
  });

  test('has no role after a restart, until registerUser finishes it', async () => {
    await startApi();
    await waitForSession({ email: credentials.email, role: null });

    await api.registerUser(REGISTRATION);

    await waitForSession({ role: 'rider' });
  });

  test('takes the role of an earlier registration whose response was lost', async () => {
    await waitForSession({ role: null });
    await backend.auth.setCustomUserClaims(session.uid, { role: 'rider' });

    await api.registerUser({ ...REGISTRATION, role: 'pro' });

    await waitForSession({ role: 'rider' });
  });
});

describe('signIn', () => {
  test.each([
    ['a wrong password', { password: 'wrong-password' }],
    ['an unknown address', { email: 'nobody@bahari.test' }],
  ])('fails with wrong_credentials for %s', async (_, overrides) => {
    await backend.auth.createUser(credentials);

    await expectFailure(api.signIn({ ...credentials, ...overrides }), 'wrong_credentials');
  });

  test('fails with account_disabled for a disabled user', async () => {
    await backend.auth.createUser({ ...credentials, disabled: true });

    await expectFailure(api.signIn(credentials), 'account_disabled');
  });

  test('fails with offline when Auth is unreachable', async () => {
    await startApi(await getClosedPorts());

    await expectFailure(api.signIn(credentials), 'offline');
  });
});

describe('signInWithProvider', () => {
  test.each(['apple.com', 'google.com'])("reports the name from %s's credential, and no role", async (providerId) => {
    const idToken = JSON.stringify({ sub: randomUUID(), email: credentials.email, email_verified: true });
    socialSignIn.requestCredential.mockResolvedValueOnce({ idToken, name: 'Mia Sommer' });

    await api.signInWithProvider(providerId);

    await waitForSession({ email: credentials.email, role: null, suggestedName: 'Mia Sommer' });
    expect((await backend.auth.getUser(session.uid)).providerData).toMatchObject([{ providerId }]);
  });

  test('resolves without a session when the user cancels', async () => {
    socialSignIn.requestCredential.mockResolvedValueOnce(null);

    await api.signInWithProvider('google.com');

    await waitForSession(null);
  });
});

describe('sendPasswordReset', () => {
  test('sends a reset link', async () => {
    const { email } = await backend.auth.createUser(credentials);

    await api.sendPasswordReset({ email, locale: 'de' });

    const response = await fetch(`${AUTH_EMULATOR_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    const { oobCodes } = await response.json();
    expect(oobCodes.filter((code) => code.email === email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
  });

  test('does not reveal that an address has no account', async () => {
    await expect(api.sendPasswordReset({ email: credentials.email, locale: 'en' })).resolves.toBeUndefined();
  });

  test('fails with offline when Auth is unreachable', async () => {
    await startApi(await getClosedPorts());

    await expectFailure(api.sendPasswordReset({ email: credentials.email, locale: 'en' }), 'offline');
  });
});

describe('callFunction', () => {
  test("rejects with a refusal's reason and details", async () => {
    await api.signIn(await backend.createRider());

    await expect(api.callFunction('createReview', { bookingId: 'booking-1', stars: 6 })).rejects.toMatchObject({
      reason: 'invalid_input',
      details: { path: 'stars', code: 'maxValue', limit: 5 },
    });
  });

  test('fails with sign_in_required for a guest', async () => {
    await expectFailure(api.callFunction('clearAwayPeriod'), 'sign_in_required');
  });

  test('fails with offline when the function is unreachable', async () => {
    await startApi(await getClosedPorts());

    await expectFailure(api.callFunction('clearAwayPeriod'), 'offline');
  });
});
