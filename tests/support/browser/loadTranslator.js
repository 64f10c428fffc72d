import { readdirSync, readFileSync } from 'node:fs';

import { createTranslator } from '../../../functions/domain/translator.js';

export function loadTranslator(locale) {
  const entries = readdirSync('locales/en').map((name) => [
    name.replace('.json', ''),
    JSON.parse(readFileSync(`locales/en/${name}`)),
  ]);
  return createTranslator(locale, Object.fromEntries(entries));
}
