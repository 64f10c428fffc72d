import {
  getFirstName,
  normalizeCheckInCode,
  normalizeEmail,
  normalizeWalletPhone,
  parseTypedNumber,
} from '../../functions/domain/normalization.js';

describe('parseTypedNumber', () => {
  test.each(['3000', ' 3000 ', '٣٠٠٠', '۳۰۰۰', '\u200f٣٠٠٠', '3000.00'])('reads the digits of %p as 3000', (text) => {
    expect(parseTypedNumber(text)).toBe(3000);
  });

  test.each(['3,000', '3.000', '3 000', '3\u202f000', "3'000", '٣٬٠٠٠', '3,000.00', '3.000,00'])(
    'reads the groups of %p as 3000',
    (text) => {
      expect(parseTypedNumber(text)).toBe(3000);
    },
  );

  test.each([
    ['30.5', 30.5],
    ['30,5', 30.5],
    ['٣٠٫٥', 30.5],
    ['0.500', 0.5],
    ['3,000.50', 3000.5],
    ['3.000,50', 3000.5],
    ['3 000,5', 3000.5],
    ['3,000.500', 3000.5],
  ])('keeps the fraction of %p', (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
  });

  test('keeps a minus sign', () => {
    expect(parseTypedNumber('-50')).toBe(-50);
  });

  test.each(['', 'abc', '3k', '3e3', '0x10', 'Infinity', '30 00', '1.2.3'])('returns NaN for %p', (text) => {
    expect(parseTypedNumber(text)).toBeNaN();
  });
});

test.each(['K7M4QX', 'k7m 4qx', 'K٧M-٤QX', ' k7m–4qx\n', '\u2066K7M4QX\u2069'])('the code %p is K7M4QX', (text) => {
  expect(normalizeCheckInCode(text)).toBe('K7M4QX');
});

test.each([
  '01001234567',
  '010 0123 4567',
  '010-0123-4567',
  '1001234567',
  '201001234567',
  '+20 100 123 4567',
  '+20 (0) 100 123 4567',
  '0020 100 123 4567',
  '٠١٠٠١٢٣٤٥٦٧',
  '\u202a+20 100 123 4567\u202c',
])('the wallet number %p is 01001234567', (text) => {
  expect(normalizeWalletPhone(text)).toBe('01001234567');
});

test.each(['+491701234567', '0100123456'])('%p is not made into an Egyptian mobile number', (text) => {
  expect(normalizeWalletPhone(text)).toBe(text);
});

test.each(['Lena@Example.COM', 'lena@example.com ', '\u200elena@example.com'])(
  'the email %p is lena@example.com',
  (text) => {
    expect(normalizeEmail(text)).toBe('lena@example.com');
  },
);

test.each([
  ['Lena', 'Lena'],
  ['  Anna-Lena   Vogel ', 'Anna-Lena'],
  ['سلمى حسن', 'سلمى'],
  ['عبد الرحمن حسن', 'عبد الرحمن'],
  ['عبدالله حسن', 'عبدالله'],
])('the first name of %p is %p', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
