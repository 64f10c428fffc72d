import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

export function createLink(path) {
  return Linking.createURL(path);
}

/** Rejects when no installed app handles `url`. */
export function openUrl(url) {
  return Linking.openURL(url);
}

export function openSettings() {
  return Linking.openSettings();
}

export function openMap({ lat, lng, label }) {
  const coordinate = `${lat},${lng}`;
  // encodeURIComponent leaves parentheses, which delimit the label of a geo: URI.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return openUrl(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${coordinate}&q=${encodedLabel}`,
      android: `geo:${coordinate}?q=${coordinate}(${encodedLabel})`,
    }),
  );
}

/** Android's share sheet ignores a separate `url`, so the link is part of the message. */
export async function share({ message, url }) {
  await Share.share({ message: [message, url].filter(Boolean).join('\n') });
}
