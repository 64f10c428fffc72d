import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPush } from '../../services/device/push';
import { BLOCKED, GRANTED, UNDETERMINED } from './support/permissionResponses';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const RESPONSE = {
  notification: { request: { identifier: 'notification-1', content: { data: { bookingId: 'b1' } } } },
};

function emitTap() {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
}

function subscribeListener() {
  const listener = jest.fn();
  createPush().subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

test('register returns the device token and its platform', async () => {
  expect(await createPush().register({ shouldPrompt: true })).toEqual({ token: 'device-token', platform: Platform.OS });
});

test('register creates a notification channel on Android only', async () => {
  await createPush().register({ shouldPrompt: true });

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['default', { name: 'Bahari', importance: 6 }]] }),
  );
});

test('register shows no prompt without shouldPrompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);

  expect(await createPush().register({ shouldPrompt: false })).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('register returns null when the permission is blocked', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue(BLOCKED);

  expect(await createPush().register({ shouldPrompt: true })).toBeNull();
});

test('register returns null when the token request throws, as in Android Expo Go', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('removed from Expo Go'));

  expect(await createPush().register({ shouldPrompt: true })).toBeNull();
});

test('register returns null after 10 seconds without a token', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const registration = createPush().register({ shouldPrompt: true });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await registration).toBeNull();
});

describe('a notification in the foreground', () => {
  function receiveNotification() {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    return handleNotification(RESPONSE.notification);
  }

  test('is shown', async () => {
    createPush();

    expect(await receiveNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  test('is hidden while its data is muted', async () => {
    createPush().muteNotifications(({ bookingId }) => bookingId === 'b1');

    expect(await receiveNotification()).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  });

  test('is shown again once it is unmuted', async () => {
    const unmute = createPush().muteNotifications(() => true);

    unmute();

    expect(await receiveNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

test("a tap delivers the notification's data", () => {
  const listener = subscribeListener();

  emitTap();

  expect(listener.mock.calls).toEqual([[{ bookingId: 'b1' }]]);
});

test('the tap that launched the app is delivered to the first subscriber only', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

  expect(subscribeListener().mock.calls).toEqual([[{ bookingId: 'b1' }]]);
  expect(subscribeListener()).not.toHaveBeenCalled();
});

test('the tap that launched the app is delivered once when it also arrives as an event', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = subscribeListener();

  emitTap();

  expect(listener).toHaveBeenCalledTimes(1);
});
