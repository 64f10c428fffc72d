import { EMULATOR_PORTS, getFunctionsUrl, LOOPBACK_HOST } from '../../../dev/emulators.js';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins.js';

export const AUTH_EMULATOR_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;

const SIGN_IN_URL = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const { error, ...fields } = await response.json();
  if (!error) return fields;
  throw Object.assign(new Error(`${url} answered ${response.status}: ${error.message}`), { details: error.details });
}

/** Creates the Auth user `uid`. Its `callFunction` uses plain HTTP, independent of the client under test. */
export async function createLogin(adminAuth, { uid, role }) {
  const credentials = { email: `${uid}@bahari.test`, password: TEST_PASSWORD };
  await adminAuth.createUser({ uid, ...credentials });
  await adminAuth.setCustomUserClaims(uid, { role });
  const { idToken } = await postJson(SIGN_IN_URL, credentials);

  async function callFunction(name, data = {}) {
    const { result } = await postJson(`${getFunctionsUrl()}/${name}`, { data }, { authorization: `Bearer ${idToken}` });
    return result;
  }

  return { ...credentials, callFunction };
}
