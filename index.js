import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { FUNCTIONS_REGION } from './functions/domain/catalog';
import { createApi } from './services/api';
import { createSessionPersistence, initializeFirebase } from './services/api/initializeFirebase';
import { createDeviceServices } from './services/device';
import { createSocialSignIn } from './services/device/socialSignIn';
import { readSettings } from './services/readSettings';

const { firebaseOptions, googleClientIds, config } = readSettings();
const device = createDeviceServices();
const api = createApi({
  firebase: initializeFirebase({
    options: firebaseOptions,
    persistence: createSessionPersistence(device.secureStorage),
  }),
  functionsUrl: `https://${FUNCTIONS_REGION}-${firebaseOptions.projectId}.cloudfunctions.net`,
  socialSignIn: createSocialSignIn(googleClientIds),
  uploadFile: device.uploadFile,
});
const services = { api, device, config, clock: { getNow: () => new Date() } };

registerRootComponent(() => <App services={services} />);
