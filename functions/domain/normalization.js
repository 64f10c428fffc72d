// Converts text as people type or paste it into its canonical form.
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
// Every group has the same separator, so a different one after it starts the fraction.
const GROUPED_INTEGER_PART = /^[1-9]\d{0,2}([\s,.'’\u060c\u066c])\d{3}(\1\d{3})*(?!\d|\1)/;

function normalizeDigits(text) {
  // Both Arabic-Indic blocks start at a multiple of 16, so the low four bits are the digit.
  return text
    .replace(BIDI_CONTROLS, '')
    .replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .trim();
}

/** Parses '3,000', '3.000', '3 000', '3,000.00' or '٣٠٠٠' as 3000, and '30,5' as 30.5. Returns NaN for other text. */
export function parseTypedNumber(text) {
  const decimal = normalizeDigits(text)
    .replace(GROUPED_INTEGER_PART, (integerPart) => integerPart.replace(/\D/g, ''))
    .replace(/[,\u066b]/, '.');
  return /^-?\d+(\.\d+)?$/.test(decimal) ? Number(decimal) : NaN;
}

export function normalizeEmail(text) {
  return text.replace(BIDI_CONTROLS, '').trim().toLowerCase();
}

/** Returns an Egyptian mobile number in national format, such as '01001234567'. */
export function normalizeWalletPhone(text) {
  return normalizeDigits(text)
    .replace(/[\s().\u2010-\u2015-]/g, '')
    .replace(/^(\+20|0020|20)?0?(?=1\d{9}$)/, '0');
}

export function normalizeCheckInCode(text) {
  return normalizeDigits(text)
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}

/** The Arabic 'عبد' (Abd) is only the first half of a given name, such as 'عبد الرحمن'. */
export function getFirstName(name) {
  const words = name.trim().split(/\s+/);
  return words.slice(0, words[0] === 'عبد' ? 2 : 1).join(' ');
}
