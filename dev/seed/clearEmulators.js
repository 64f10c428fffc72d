import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulators.js';

const MAX_ATTEMPTS = 10;

/** Retries, because the emulator refuses while a trigger's transaction holds a lock or a closed listener is registered. */
async function deleteResource(port, path) {
  const url = `http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${path}`;
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    const response = await fetch(url, { method: 'DELETE', headers: { connection: 'close' } });
    const body = await response.text();
    if (response.ok) return;
    if (attempt === MAX_ATTEMPTS) throw new Error(`DELETE ${url} answered ${response.status}: ${body}`);
  }
}

/** Deletes every document and account. It uses endpoints that only the emulators have, so it cannot erase real data. */
export async function clearEmulators({ auth }) {
  const { projectId } = auth.app.options;
  await deleteResource(EMULATOR_PORTS.firestore, `${projectId}/databases/(default)/documents`);
  await deleteResource(EMULATOR_PORTS.auth, `${projectId}/accounts`);
}
