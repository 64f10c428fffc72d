import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import { Platform } from 'react-native';

async function requestAppleCredential() {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  // Firebase compares the SHA-256 of rawNonce with the nonce in Apple's token.
  const rawNonce = Crypto.randomUUID();
  const nonce = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce,
    });
    // Apple returns the name on the first authorization only.
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined;
    return { idToken: identityToken, rawNonce, name };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleCredential() {
  await GoogleSignin.hasPlayServices();
  const { type, data } = await GoogleSignin.signIn();
  if (type === 'cancelled') return null;
  // Firebase holds the session. Google's own would skip the account chooser for the phone's next user.
  await GoogleSignin.signOut();
  return { idToken: data.idToken, name: data.user.name ?? undefined };
}

/** Importing this module throws in Expo Go, which lacks Google's native module. */
export function createSocialSignIn({ googleWebClientId, googleIosClientId }) {
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
  return {
    providerIds: Platform.OS === 'ios' ? ['apple.com', 'google.com'] : ['google.com'],
    requestCredential: (providerId) =>
      providerId === 'apple.com' ? requestAppleCredential() : requestGoogleCredential(),
  };
}
