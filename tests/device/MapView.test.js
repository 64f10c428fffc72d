import { fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { canMountMap, MapView } from '../../services/device/MapView';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const DAHAB = { id: 'dahab', label: 'Dahab', lat: 28.477, lng: 34.507 };

function mockBuild({ isExpoGo = false, hasKey = false }) {
  isRunningInExpoGo.mockReturnValue(isExpoGo);
  Constants.expoConfig.extra = { hasGoogleMapsApiKey: { android: hasKey, ios: hasKey } };
}

function renderMap(props) {
  render(<MapView markers={[DAHAB]} scale="beach" isInteractive {...props} />);
  return screen.root.findByType('NativeMapView');
}

beforeEach(() => mockBuild({ hasKey: true }));

test('a build with a key shows Google Maps', () => {
  expect(canMountMap()).toBe(true);
  expect(renderMap()).toHaveProp('provider', 'google');
});

test('a build without a key has a map on iOS only', () => {
  mockBuild({ hasKey: false });

  expect(canMountMap()).toBe(Platform.select({ ios: true, android: false }));
});

test("Expo Go shows the platform's own map without a key", () => {
  mockBuild({ isExpoGo: true });

  expect(canMountMap()).toBe(true);
  expect(renderMap().props.provider).toBe(Platform.select({ ios: undefined, android: 'google' }));
});

test('a beach map without a center is centred on its marker', () => {
  expect(renderMap().props.region).toMatchObject({ latitude: 28.477, longitude: 34.507 });
});

test('pressing a marker reports its id', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });

  fireEvent.press(screen.getByLabelText('Dahab'));

  expect(onMarkerPress).toHaveBeenCalledWith('dahab');
});

test('a map that is not interactive ignores a marker press', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress, isInteractive: false });

  fireEvent.press(screen.getByLabelText('Dahab'));

  expect(onMarkerPress).not.toHaveBeenCalled();
});

test.each(['press', 'poiClick'])("the map's %s event reports its coordinate", (eventName) => {
  const onMapPress = jest.fn();

  fireEvent(renderMap({ onMapPress }), eventName, { nativeEvent: { coordinate: { latitude: 28.4, longitude: 34.5 } } });

  expect(onMapPress).toHaveBeenCalledWith({ lat: 28.4, lng: 34.5 });
});

test('a marker press that reaches the map is not reported as a map press', () => {
  const onMapPress = jest.fn();

  fireEvent.press(renderMap({ onMapPress }), { nativeEvent: { action: 'marker-press', coordinate: {} } });

  expect(onMapPress).not.toHaveBeenCalled();
});
