import { NOW } from '../../support/builders.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { setUpBackend } from '../../support/setUpBackend.js';

const backend = setUpBackend();
const uid = 'user-1';

beforeEach(() => backend.auth.createUser({ uid, email: 'lena@example.com' }));

function registerUser(overrides) {
  const data = { role: 'rider', name: 'Lena Vogel', locale: 'de', ...overrides };
  return backend.functions.registerUser.run({ data, auth: { uid, token: {} } });
}

async function getClaims() {
  return (await backend.auth.getUser(uid)).customClaims;
}

async function crashBeforeClaim() {
  jest.spyOn(backend.auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(registerUser()).rejects.toThrow('Auth is unavailable');
}

test('registerUser sets the role claim', async () => {
  await registerUser();

  expect(await getClaims()).toEqual({ role: 'rider' });
});

test('registerUser creates the user document with the time the terms were accepted', async () => {
  await registerUser({ name: '  Lena Vogel ' });

  expect(await backend.readDocument('users/user-1')).toEqual({
    id: 'user-1',
    role: 'rider',
    name: 'Lena Vogel',
    locale: 'de',
    photoUrl: null,
    blockedUserIds: [],
    createdAt: NOW,
    termsAcceptedAt: NOW,
    deletionRequestedAt: null,
  });
});

test('registerUser creates no provider for a rider', async () => {
  await registerUser();

  expect(await backend.listDocuments('providers')).toEqual([]);
});

test('registerUser creates an unverified provider for a pro, whatever else the request contains', async () => {
  await registerUser({ role: 'pro', name: 'Salma Hassan', verificationStatus: 'verified', ticked: true });

  expect(await backend.readDocument('providers/user-1')).toMatchObject({
    userId: 'user-1',
    displayName: 'Salma Hassan',
    verificationStatus: 'none',
    ticked: false,
  });
});

test('registerUser refuses the verifier role', async () => {
  await expectRefusal(registerUser({ role: 'verifier' }), 'invalid_input', { path: 'role' });
});

test('registerUser refuses a second role', async () => {
  await registerUser();

  await expectRefusal(registerUser({ role: 'pro' }), 'already_registered');
  expect(await getClaims()).toEqual({ role: 'rider' });
});

test('a repeated registerUser leaves the account unchanged', async () => {
  await registerUser();

  await registerUser({ name: 'Someone Else' });

  expect(await backend.readDocument('users/user-1')).toMatchObject({ name: 'Lena Vogel' });
});

test.each(['rider', 'pro'])('a retry as %s after a crash before the claim grants the stored role', async (role) => {
  await crashBeforeClaim();

  await registerUser({ role });

  expect(await getClaims()).toEqual({ role: 'rider' });
});

test('concurrent registrations with different roles end with a claim that matches the document', async () => {
  await Promise.allSettled([registerUser({ role: 'rider' }), registerUser({ role: 'pro' })]);

  const { role } = await backend.readDocument('users/user-1');
  expect(await getClaims()).toEqual({ role });
});

test('registerUser refuses the ID token of a deleted account', async () => {
  await backend.auth.deleteUser(uid);

  await expectRefusal(registerUser(), 'account_deleted');
  expect(await backend.listDocuments('users')).toEqual([]);
});

test('registerUser refuses an account whose deletion is in progress', async () => {
  await registerUser();
  await backend.db.doc('users/user-1').update({ deletionRequestedAt: NOW });

  await expectRefusal(registerUser(), 'account_deleted');
});
