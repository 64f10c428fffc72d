function requireSetting(name, value) {
  if (!value) throw new Error(`the environment variable ${name} is not set; .env.example lists every setting`);
  return value;
}

/** Expo inlines a variable only where it is written out as `process.env.NAME`. */
export function readSettings() {
  return {
    firebaseOptions: {
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    googleClientIds: {
      googleWebClientId: requireSetting(
        'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      ),
      googleIosClientId: requireSetting(
        'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      ),
    },
    config: {
      termsUrl: requireSetting('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
      privacyUrl: requireSetting('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
      supportEmail: requireSetting('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
    },
  };
}
