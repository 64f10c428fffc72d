import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { awaitWithTimeout } from './awaitWithTimeout';

// The expo-notifications plugin's `defaultChannel` in app.config.js.
const ANDROID_CHANNEL_ID = 'default';
const TOKEN_TIMEOUT_MS = 10_000;

/** Returns the APNs or FCM token, or null without permission, offline, or where push is unsupported (Android Expo Go). */
async function register({ shouldPrompt }) {
  try {
    if (Platform.OS === 'android') {
      // Android 13 shows no permission prompt until a channel exists.
      const channel = { name: 'Bahari', importance: Notifications.AndroidImportance.HIGH };
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, channel);
    }
    const permission = shouldPrompt
      ? await Notifications.requestPermissionsAsync()
      : await Notifications.getPermissionsAsync();
    if (!permission.granted) return null;
    const { data, type } = await awaitWithTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
    return { token: data, platform: type };
  } catch {
    return null;
  }
}

/** On iOS, expo-notifications reads `data` from the `body` key of the APNs payload. */
function subscribeToTaps(listener) {
  let deliveredIdentifier;

  function deliverTap(response) {
    const { identifier, content } = response.notification.request;
    // The library keeps the last response, which a later subscriber would otherwise receive again.
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    if (identifier === deliveredIdentifier) return;
    deliveredIdentifier = identifier;
    listener(content.data ?? {});
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverTap(launchResponse);
  return () => subscription.remove();
}

export function createPush() {
  const mutePredicates = new Set();

  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = ![...mutePredicates].some((isMuted) => isMuted(request.content.data ?? {}));
      return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
    },
  });

  /** Hides each foreground notification whose data satisfies `isMuted`, until the returned function is called. */
  function muteNotifications(isMuted) {
    mutePredicates.add(isMuted);
    return () => void mutePredicates.delete(isMuted);
  }

  return { register, subscribeToTaps, muteNotifications };
}
