import { LANGUAGES } from '../../functions/domain/catalog.js';
import { createTranslator, isRtlLocale } from '../../functions/domain/translator.js';

const MESSAGES = {
  category: { zero: 'zero', one: 'one', two: 'two', few: 'few', many: 'many', other: 'other' },
  booking: { title: '%{riderName} booked %{offerTitle}' },
  reviews: { one: '%{count} review of %{name}', other: '%{count} reviews of %{name}' },
};

test.each([
  ['en', [0, 1, 2], ['other', 'one', 'other']],
  ['ru', [1, 2, 5, 21], ['one', 'few', 'many', 'one']],
  ['ar', [0, 1, 2, 3, 11, 100], ['zero', 'one', 'two', 'few', 'many', 'other']],
  ['pl', [1, 2, 5, 21, 22], ['one', 'few', 'many', 'many', 'few']],
  ['cs', [1, 2, 5], ['one', 'few', 'other']],
  ['fr', [0, 1, 2], ['one', 'one', 'other']],
  ['pt', [0, 1, 2], ['other', 'one', 'other']],
])('in %s the counts %j select the plural forms %j', (locale, counts, expected) => {
  const t = createTranslator(locale, MESSAGES);

  expect(counts.map((count) => t('category', { count }))).toEqual(expected);
});

test.each(LANGUAGES)('%s has a plural rule', (locale) => {
  expect(createTranslator(locale, MESSAGES)('category', { count: 1 })).toBe('one');
});

test('a number is formatted for the locale', () => {
  expect(createTranslator('de', MESSAGES)('reviews', { count: 1200, name: 'Salma' })).toBe('1.200 reviews of Salma');
});

describe.each(['%{offerTitle}', '%{count}', '{{offerTitle}}', "$& $1 $'", '<b>Lena</b>'])(
  'the user text %p',
  (text) => {
    const t = createTranslator('en', MESSAGES);

    test('is inserted unchanged', () => {
      expect(t('booking.title', { riderName: text, offerTitle: 'Big air' })).toBe(`${text} booked Big air`);
    });

    test('is inserted unchanged into a plural form', () => {
      expect(t('reviews', { count: 2, name: text })).toBe(`2 reviews of ${text}`);
    });
  },
);

test.each([
  ['Salma H.', '\u2068Salma H.\u2069'],
  ['Анна О.', '\u2068Анна О.\u2069'],
  ['سلمى', 'سلمى'],
])('in Arabic the name %p is inserted as %p', (name, expected) => {
  expect(createTranslator('ar', { label: '%{name}' })('label', { name })).toBe(expected);
});

test('a missing parameter leaves its placeholder', () => {
  expect(createTranslator('en', MESSAGES)('booking.title', { riderName: 'Lena' })).toBe('Lena booked %{offerTitle}');
});

test('only Arabic is right-to-left', () => {
  expect(LANGUAGES.filter(isRtlLocale)).toEqual(['ar']);
});
