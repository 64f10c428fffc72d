import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { createApi } from '../../services/api';
import { initializeFirebase } from '../../services/api/initializeFirebase';
import { EMULATOR_PORTS, getFunctionsUrl, PROJECT_ID } from '../emulators';

/** The Auth emulator accepts a JSON object in place of a provider's ID token. */
const emulatorSocialSignIn = {
  providerIds: ['apple.com', 'google.com'],
  async requestCredential(providerId) {
    const claims = { sub: providerId, email: `${providerId}@bahari.test`, email_verified: true };
    return { idToken: JSON.stringify(claims), name: 'Mia Sommer' };
  },
};

const config = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  supportEmail: 'support@example.com',
};

/** Returns the app's `services` for the emulators at `host`, and the `firebase` instances behind them. */
export function createEmulatorServices({
  host,
  ports = EMULATOR_PORTS,
  projectId = PROJECT_ID,
  socialSignIn = emulatorSocialSignIn,
  device,
  persistence,
}) {
  const firebase = initializeFirebase({ options: { projectId, apiKey: 'emulator' }, persistence });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);

  const api = createApi({
    firebase,
    functionsUrl: getFunctionsUrl(host, ports.functions),
    socialSignIn,
    uploadFile: device.uploadFile,
  });
  return { firebase, services: { api, device, config, clock: { getNow: () => new Date() } } };
}
