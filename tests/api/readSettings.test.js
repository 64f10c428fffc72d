import { readFileSync } from 'node:fs';

import { readSettings } from '../../services/readSettings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client-id',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

beforeEach(() => {
  Object.assign(process.env, ENVIRONMENT);
});

test('readSettings returns each variable under its setting', () => {
  expect(readSettings()).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' },
    googleClientIds: { googleWebClientId: 'web-client-id', googleIosClientId: 'ios-client-id' },
    config: {
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      supportEmail: 'support@example.com',
    },
  });
});

describe.each(Object.keys(ENVIRONMENT))('%s', (name) => {
  test('is named in the error when it is empty', () => {
    Object.assign(process.env, { [name]: '' });

    expect(readSettings).toThrow(`the environment variable ${name} is not set`);
  });

  test('is listed in .env.example', () => {
    expect(readFileSync('.env.example', 'utf8')).toContain(`${name}=`);
  });
});
