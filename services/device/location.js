import * as Location from 'expo-location';

import { awaitWithTimeout } from './awaitWithTimeout';
import { getPermissionStatus } from './getPermissionStatus';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 15 * 60 * 1000;

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = {
  /** The status is 'unavailable' when location services are off or no position arrives within the timeout. */
  async getPosition({ shouldPrompt }) {
    try {
      const permission = shouldPrompt
        ? await Location.requestForegroundPermissionsAsync()
        : await Location.getForegroundPermissionsAsync();
      const status = getPermissionStatus(permission);
      if (status !== 'granted') return { status };
      return { status, position: await awaitWithTimeout(readPosition(), POSITION_TIMEOUT_MS) };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
