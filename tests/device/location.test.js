import * as Location from 'expo-location';

import { location } from '../../services/device/location';
import { BLOCKED, DENIED, GRANTED, UNDETERMINED } from './support/permissionResponses';

jest.mock('expo-location');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 28.5, longitude: 34.5 } });
});

test('getPosition returns the current position', async () => {
  expect(await location.getPosition({ shouldPrompt: true })).toEqual({
    status: 'granted',
    position: { lat: 28.5, lng: 34.5 },
  });
});

test('getPosition prefers a recent known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 27.4, longitude: 33.7 } });

  expect(await location.getPosition({ shouldPrompt: true })).toMatchObject({ position: { lat: 27.4, lng: 33.7 } });
});

test('getPosition shows no prompt without shouldPrompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);

  expect(await location.getPosition({ shouldPrompt: false })).toEqual({ status: 'undetermined' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['denied', DENIED],
  ['blocked', BLOCKED],
])('getPosition reports a %s permission', async (status, permission) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.getPosition({ shouldPrompt: true })).toEqual({ status });
});

test('getPosition reports unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition({ shouldPrompt: true })).toEqual({ status: 'unavailable' });
});

test('getPosition reports unavailable after 8 seconds without a position', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getPosition({ shouldPrompt: true });
  await jest.advanceTimersByTimeAsync(8000);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('getPosition ignores the last known position with isPrecise', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 27.4, longitude: 33.7 } });

  expect(await location.getPosition({ shouldPrompt: true, isPrecise: true })).toMatchObject({
    position: { lat: 28.5, lng: 34.5 },
  });
});

test.each([
  [100, 'granted'],
  [101, 'unavailable'],
])('getPosition with isPrecise reports an accuracy of %i m as %s', async (accuracy, status) => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 28.5, longitude: 34.5, accuracy } });

  expect(await location.getPosition({ shouldPrompt: true, isPrecise: true })).toMatchObject({ status });
});
