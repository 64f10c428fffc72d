import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createSocialSignIn } from '../../services/device/socialSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));
jest.mock('expo-apple-authentication');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'raw-nonce',
}));

let socialSignIn;

beforeEach(() => {
  jest.clearAllMocks();
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token', user: { name: 'Lena' } } });
  AppleAuthentication.signInAsync.mockResolvedValue({
    identityToken: 'apple-token',
    fullName: { givenName: 'Lena', familyName: 'Vogel' },
  });
  socialSignIn = createSocialSignIn({ googleWebClientId: 'web-id', googleIosClientId: 'ios-id' });
});

test('Apple is offered on iOS only', () => {
  expect(socialSignIn.providerIds).toEqual(
    Platform.select({ ios: ['apple.com', 'google.com'], android: ['google.com'] }),
  );
});

test('Google is configured with both client ids', () => {
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-id', iosClientId: 'ios-id' });
});

test('Google sign-in returns the ID token and the name', async () => {
  expect(await socialSignIn.requestCredential('google.com')).toEqual({ idToken: 'google-token', name: 'Lena' });
});

test("Google sign-in keeps no Google session for the phone's next user", async () => {
  await socialSignIn.requestCredential('google.com');

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('a cancelled Google sign-in returns null', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await socialSignIn.requestCredential('google.com')).toBeNull();
});

test('Apple sign-in returns the ID token, the raw nonce and the name', async () => {
  expect(await socialSignIn.requestCredential('apple.com')).toEqual({
    idToken: 'apple-token',
    rawNonce: 'raw-nonce',
    name: 'Lena Vogel',
  });
});

test('Apple receives the SHA-256 of the nonce', async () => {
  await socialSignIn.requestCredential('apple.com');

  expect(AppleAuthentication.signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(raw-nonce)');
});

test('a repeated Apple sign-in has no name', async () => {
  AppleAuthentication.signInAsync.mockResolvedValue({
    identityToken: 'apple-token',
    fullName: { givenName: null, familyName: null },
  });

  expect(await socialSignIn.requestCredential('apple.com')).toEqual({ idToken: 'apple-token', rawNonce: 'raw-nonce' });
});

test('a cancelled Apple sign-in returns null', async () => {
  AppleAuthentication.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await socialSignIn.requestCredential('apple.com')).toBeNull();
});

test('a failed Apple sign-in rejects', async () => {
  AppleAuthentication.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(socialSignIn.requestCredential('apple.com')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
