import * as Location from 'expo-location';

import { awaitWithTimeout } from './awaitWithTimeout';
import { getPermissionStatus } from './getPermissionStatus';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 15 * 60 * 1000;
const PRECISE_POSITION_TIMEOUT_MS = 20_000;
const MAX_PRECISE_ERROR_METERS = 100;

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Rejects an approximate position, which the user can choose in the permission prompt and which is kilometres off. */
async function readPrecisePosition() {
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  if (coords.accuracy > MAX_PRECISE_ERROR_METERS) {
    throw new Error(`accuracy (${coords.accuracy} m) exceeds ${MAX_PRECISE_ERROR_METERS} m`);
  }
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = {
  /**
   * The status is 'unavailable' when location services are off or no position arrives within the timeout. `isPrecise`
   * requires a fresh position that is accurate enough for a meeting point.
   */
  async getPosition({ shouldPrompt, isPrecise }) {
    try {
      const permission = shouldPrompt
        ? await Location.requestForegroundPermissionsAsync()
        : await Location.getForegroundPermissionsAsync();
      const status = getPermissionStatus(permission);
      if (status !== 'granted') return { status };
      const position = isPrecise
        ? await awaitWithTimeout(readPrecisePosition(), PRECISE_POSITION_TIMEOUT_MS)
        : await awaitWithTimeout(readPosition(), POSITION_TIMEOUT_MS);
      return { status, position };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
