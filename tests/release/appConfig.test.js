import { execSync } from 'node:child_process';
import fs from 'node:fs';

import { LANGUAGES } from '../../functions/domain/catalog.js';
import permissionTexts from '../../locales/permissions/en.json';

/** Runs every config plugin, as a native build does, with only `settings` in the environment. */
function introspectConfig(settings) {
  const env = { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', ...settings };
  const config = JSON.parse(execSync('npx expo config --type introspect --json', { env }));
  const { android, ios } = config._internal.modResults;
  return { extra: config.extra, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

describe('without settings', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig({});
  });

  function listAndroidPermissions(mergeRule) {
    return config.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test("Android's manifest declares only the permissions that the app uses", () => {
    expect(listAndroidPermissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("Android's manifest removes the unused permissions that libraries add", () => {
    expect(listAndroidPermissions('remove')).toEqual(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  test('iOS has purpose strings for the camera, location in use and photos only', () => {
    const usageEntries = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: permissionTexts.camera,
      NSLocationWhenInUseUsageDescription: permissionTexts.location,
      NSPhotoLibraryUsageDescription: permissionTexts.photos,
    });
  });

  test("the declared locales are the app's languages", () => {
    expect(config.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('the app is told that it has no Google Maps key', () => {
    expect(config.extra.hasGoogleMapsApiKey).toEqual({ android: false, ios: false });
  });
});

describe('with settings', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig({
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    });
  });

  test('Android gets its Google Maps key', () => {
    expect(config.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  test('iOS gets its Google Maps key', () => {
    expect(config.infoPlist.GMSApiKey).toBe('ios-key');
  });

  test.each(['bahari', 'com.googleusercontent.apps.123-abc'])('iOS registers the URL scheme %s', (scheme) => {
    expect(config.infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain(scheme);
  });
});

test('.env.example lists exactly the settings that the app reads', () => {
  const source = ['app.config.js', 'services/readSettings.js'].map((file) => fs.readFileSync(file, 'utf8')).join();
  const listedNames = fs.readFileSync('.env.example', 'utf8').match(/^\w+(?==)/gm);

  expect(new Set(listedNames)).toEqual(new Set(source.match(/(?<=process\.env\.)\w+_\w+/g)));
});
