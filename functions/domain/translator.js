import { I18n, useMakePlural as adaptPluralRule } from 'i18n-js';
import { ar, cs, de, en, es, fr, it, nl, pl, pt_PT as pt, ru, tr } from 'make-plural';

const PLURAL_RULES = { ar, cs, de, en, es, fr, it, nl, pl, pt, ru, tr };
const LTR_LETTER = /[A-Za-z\u00c0-\u052f]/;

export function isRtlLocale(locale) {
  return locale === 'ar';
}

/** Intl puts U+202F in French numbers and Russian dates, and the app's typeface has no glyph for it. */
export function replaceNarrowSpaces(text) {
  return text.replace(/\u202f/g, '\u00a0');
}

/** Returns a function that groups digits as `locale` does. Arabic uses Latin digits, like prices on the coast. */
export function createNumberFormatter(locale, options) {
  const numberFormat = new Intl.NumberFormat(locale === 'ar' ? 'en' : locale, options);
  return (number) => replaceNarrowSpaces(numberFormat.format(number));
}

/** Makes `text` take its direction from its own first letter, whatever text surrounds it. */
export function isolateDirection(text) {
  return `\u2068${text}\u2069`;
}

/** Returns `t(key, params)` for one locale. `params.count` selects the plural form; numbers are formatted. */
export function createTranslator(locale, messages) {
  const i18n = new I18n({ [locale]: messages }, { locale });
  const formatNumber = createNumberFormatter(locale);
  i18n.pluralization.register(locale, adaptPluralRule({ pluralizer: PLURAL_RULES[locale], includeZero: false }));

  function formatParam(value) {
    if (typeof value === 'number') return formatNumber(value);
    // Without isolation, 'Salma H.' is displayed as '.Salma H' in a right-to-left sentence.
    return isRtlLocale(locale) && LTR_LETTER.test(value) ? isolateDirection(value) : value;
  }

  // The default interpolation makes one pass per placeholder, so it would expand a '%{name}' inside a user's text.
  i18n.interpolate = (_, message, params) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name) => formatParam(params[name] ?? placeholder));
  return (key, params) => i18n.t(key, params);
}
