export const FUNCTIONS_REGION = 'europe-west1';

export const SIGN_UP_ROLES = ['rider', 'pro'];
export const ROLES = [...SIGN_UP_ROLES, 'verifier'];
export const PROVIDER_TYPES = ['instructor', 'school', 'station'];
export const LEVELS = ['beginner', 'intermediate', 'advanced'];
export const POLICIES = ['flexible', 'moderate', 'strict'];
export const PAYMENT_METHODS = ['card', 'wallet'];
export const DOCUMENT_KINDS = ['certificate', 'id', 'other'];
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The teaching languages, which are also the app's locales: ISO 639-1 code to endonym. */
export const LANGUAGE_ENDONYMS = {
  en: 'English',
  ar: 'العربية',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  ru: 'Русский',
  pl: 'Polski',
  nl: 'Nederlands',
  pt: 'Português',
  cs: 'Čeština',
  tr: 'Türkçe',
};
export const LANGUAGES = Object.keys(LANGUAGE_ENDONYMS);
export const DEFAULT_LOCALE = 'en';
