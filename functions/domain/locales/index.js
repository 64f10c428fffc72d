import { en } from './en.js';

/** The texts of notices and pushes, by locale. The server deploys only functions/, so they are not in locales/. */
export const NOTICE_MESSAGES = {
  en,
  ar: en,
  cs: en,
  de: en,
  es: en,
  fr: en,
  it: en,
  nl: en,
  pl: en,
  pt: en,
  ru: en,
  tr: en,
};
