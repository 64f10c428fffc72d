import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import { openMap, share } from '../../services/device/links';

jest.mock('expo-linking');

test("openMap opens the platform's map app with the label encoded", async () => {
  await openMap({ lat: 28.477, lng: 34.507, label: 'Kite & Co (north)' });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=28.477,34.507&q=Kite%20%26%20Co%20%28north%29',
      android: 'geo:28.477,34.507?q=28.477,34.507(Kite%20%26%20Co%20%28north%29)',
    }),
  );
});

test('share includes the link in the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await share({ message: 'Salma H. on Bahari', url: 'bahari://providers/salma' });

  expect(Share.share).toHaveBeenCalledWith({ message: 'Salma H. on Bahari\nbahari://providers/salma' });
});
