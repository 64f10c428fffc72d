import { createBrowserDeviceServices } from '../../dev/app/browser';
import { createDeviceServices } from '../../services/device';

// These need a native binary or Metro to load.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../../services/device/documentViewer/pdfJsAssets', () => ({}));

function getShape(value) {
  if (typeof value !== 'object') return typeof value;
  return Object.fromEntries(Object.entries(value).map(([key, member]) => [key, getShape(member)]));
}

test("the browser stand-ins have the shape of the phone's services", () => {
  expect(getShape(createBrowserDeviceServices())).toEqual(getShape(createDeviceServices()));
});
