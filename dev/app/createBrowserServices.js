import { browserLocalPersistence } from 'firebase/auth';

import { LOOPBACK_HOST } from '../emulators';
import { createBrowserDeviceServices } from './browser';
import { createEmulatorServices } from './createEmulatorServices';

export function createBrowserServices() {
  const device = createBrowserDeviceServices();
  return createEmulatorServices({ host: LOOPBACK_HOST, device, persistence: browserLocalPersistence }).services;
}
