import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulators.js';

async function deleteResource(port, path) {
  const url = `http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${path}`;
  const response = await fetch(url, { method: 'DELETE', headers: { connection: 'close' } });
  if (!response.ok) throw new Error(`DELETE ${url} answered ${response.status}: ${await response.text()}`);
}

/** Deletes every document and account. It uses endpoints that only the emulators have, so it cannot erase real data. */
export async function clearEmulators({ auth }) {
  const { projectId } = auth.app.options;
  await deleteResource(EMULATOR_PORTS.firestore, `${projectId}/databases/(default)/documents`);
  await deleteResource(EMULATOR_PORTS.auth, `${projectId}/accounts`);
}
