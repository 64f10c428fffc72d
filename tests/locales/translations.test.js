import { LANGUAGES } from '../../functions/domain/catalog.js';
import { NOTICE_MESSAGES } from '../../functions/domain/locales/index.js';
import { loadMessages } from '../../locales/index.js';
import { flattenMessages } from './flattenMessages.js';

const CATALOG_LOADERS = {
  app: loadMessages,
  notice: (locale) => NOTICE_MESSAGES[locale],
  permission: (locale) => require(`../../locales/permissions/${locale}.json`),
};
const MAX_DISPLAYED_COUNT = 1000;

function listForms(message) {
  return typeof message === 'string' ? [['other', message]] : Object.entries(message);
}

/** A form for exactly zero, one or two may spell the number out. */
function getPlaceholderSignature(text, formName) {
  const isCountOptional = ['zero', 'one', 'two'].includes(formName);
  const placeholders = [...new Set(text.match(/%\{\w+\}/g))];
  return placeholders
    .filter((placeholder) => !(isCountOptional && placeholder === '%{count}'))
    .sort()
    .join();
}

function listPluralForms(locale) {
  const pluralRules = new Intl.PluralRules(locale);
  return [...new Set(Array.from({ length: MAX_DISPLAYED_COUNT }, (_, count) => pluralRules.select(count)))];
}

describe.each(Object.keys(CATALOG_LOADERS))('%s texts', (catalogName) => {
  const englishMessages = flattenMessages(CATALOG_LOADERS[catalogName]('en'));

  describe.each(LANGUAGES.filter((locale) => locale !== 'en'))('in %s', (locale) => {
    const messages = flattenMessages(CATALOG_LOADERS[catalogName](locale));
    const sharedKeys = Object.keys(messages).filter((key) => key in englishMessages);

    test('have the same keys as in English', () => {
      expect(Object.keys(messages).sort()).toEqual(Object.keys(englishMessages).sort());
    });

    test('have the same placeholders as in English', () => {
      const hasMismatch = (key) => {
        const englishText = englishMessages[key].other ?? englishMessages[key];
        return listForms(messages[key]).some(
          ([formName, text]) =>
            getPlaceholderSignature(text, formName) !== getPlaceholderSignature(englishText, formName),
        );
      };

      expect(sharedKeys.filter(hasMismatch)).toEqual([]);
    });

    test('have every plural form of the language', () => {
      const formNames = listPluralForms(locale);
      const pluralKeys = sharedKeys.filter((key) => typeof englishMessages[key] !== 'string');

      expect(pluralKeys.filter((key) => formNames.some((formName) => !messages[key][formName]))).toEqual([]);
    });

    test('leave no English sentence untranslated', () => {
      const isEnglishSentence = (key) =>
        messages[key] === englishMessages[key] && /[a-z]+ [a-z]+ [a-z]+/.test(messages[key]);

      expect(sharedKeys.filter(isEnglishSentence)).toEqual([]);
    });

    test('use no character that the typeface lacks', () => {
      expect(sharedKeys.filter((key) => /[★✓→\u202f]/.test(JSON.stringify(messages[key])))).toEqual([]);
    });
  });
});
