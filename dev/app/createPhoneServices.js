import Constants from 'expo-constants';

import { createSessionPersistence } from '../../services/api/initializeFirebase';
import { createDeviceServices } from '../../services/device';
import { createEmulatorServices } from './createEmulatorServices';
import { rewriteLoopbackUrls } from './rewriteLoopbackUrls';

export function createPhoneServices() {
  const device = createDeviceServices();
  const [host] = Constants.expoConfig.hostUri.split(':');
  const { services } = createEmulatorServices({
    host,
    device,
    persistence: createSessionPersistence(device.secureStorage),
  });
  return { ...services, api: rewriteLoopbackUrls(services.api, host) };
}
