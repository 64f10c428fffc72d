import { getLocales } from 'expo-localization';

/** Returns ISO 639-1 codes in the user's order of preference. */
export function getDeviceLanguages() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return [...new Set(languageCodes.filter(Boolean))];
}
