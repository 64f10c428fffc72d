import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

export function createMemoryStorage() {
  const files = new Map();
  return {
    files,
    getItem: (name) => files.get(name) ?? null,
    setItem: (name, text) => void files.set(name, text),
    removeItem: (name) => void files.delete(name),
  };
}

/** A native view is found by its `testID`, and `fireEvent` reaches its callback props. */
function createFakeView(testID) {
  return function FakeView({ isVisible = true, ...props }) {
    return isVisible ? <View testID={testID} {...props} /> : null;
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createFakeDevice(overrides) {
  const mockAsync = (result) => jest.fn(async () => result);
  const cancelledPick = { status: 'cancelled' };
  return {
    fileStorage: createMemoryStorage(),
    network: createFakeNetwork(),
    getDeviceLanguages: () => ['en'],
    createId: randomUUID,
    hideSplashScreen: jest.fn(),
    location: { getPosition: mockAsync({ status: 'denied' }) },
    pickers: {
      takePhoto: mockAsync(cancelledPick),
      pickPhoto: mockAsync(cancelledPick),
      pickDocument: mockAsync(cancelledPick),
    },
    uploadFile: jest.fn(),
    isMapAvailable: true,
    MapView: createFakeView('MapView'),
    QrScanner: createFakeView('QrScanner'),
    DocumentViewer: createFakeView('DocumentViewer'),
    TimePicker: createFakeView('TimePicker'),
    DatePicker: createFakeView('DatePicker'),
    useCameraPermission: () => ({ status: 'granted', requestPermission: mockAsync() }),
    push: {
      register: mockAsync(null),
      subscribeToTaps: jest.fn(() => () => {}),
      muteNotifications: jest.fn(() => () => {}),
    },
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    openMap: mockAsync(),
    openBrowser: mockAsync(),
    dismissBrowser: mockAsync(),
    openUrl: mockAsync(),
    openSettings: mockAsync(),
    share: mockAsync(),
    createLink: (path) => `bahari://${path}`,
    ...overrides,
  };
}
