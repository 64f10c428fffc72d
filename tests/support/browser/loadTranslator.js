import { readFileSync } from 'node:fs';

import { createTranslator } from '../../../functions/domain/translator.js';

export function loadTranslator(locale) {
  return createTranslator(locale, JSON.parse(readFileSync(`locales/${locale}.json`)));
}
