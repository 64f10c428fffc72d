// Field schemas shared by the app's forms and the callables. Each is optional until `.required()` is added.
import { array, boolean, number, string } from 'yup';

import { isValidDate } from '../coastTime.js';
import { parseTypedNumber } from '../normalization.js';

// Text that is cut inside an emoji ends in one. It has no UTF-8 encoding, so Firestore fails the write.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Normalises a string and rejects any other type, which Yup would otherwise stringify. */
export function createNormalizedSchema(normalizeText) {
  return string().transform((_, input) => (typeof input === 'string' ? normalizeText(input) : input));
}

export function createTextSchema(maxLength) {
  return createNormalizedSchema((text) => text.replace(LONE_SURROGATES, '\ufffd').trim()).max(maxLength);
}

/** Turns a missing value into ''. The callable protocol encodes an undefined field as null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .transform((text) => text ?? '')
    .default('');
}

export function createEnumSchema(values) {
  return string().strict().oneOf(values);
}

export function createIntegerSchema({ min, max }) {
  return number().strict().integer().min(min).max(max);
}

/** Accepts an integer as typed into a text field. Blank text is a missing value. */
export function createTypedIntegerSchema({ min, max }) {
  const parseInput = (text) => (text.trim() === '' ? undefined : parseTypedNumber(text));
  return number()
    .transform((_, input) => (typeof input === 'string' ? parseInput(input) : input))
    .integer()
    .min(min)
    .max(max);
}

export function createTypedPriceSchema(range) {
  return createTypedIntegerSchema(range).meta({ isPrice: true });
}

export function createListSchema(itemSchema, maxLength) {
  return array(itemSchema.required()).strict().min(1).max(maxLength);
}

/** Excludes '/' and the `__name__` form, which Firestore treats as a path and as reserved. */
export const idSchema = string()
  .strict()
  .matches(/^(?!__)[\w-]{1,200}$/);
export const booleanSchema = boolean().strict();
export const amountEgpSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
export const timeSchema = string()
  .strict()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/);
export const dateSchema = string()
  .strict()
  .test({ name: 'date', message: '${path} (${value}) is not a YYYY-MM-DD date', skipAbsent: true, test: isValidDate });

/** Accepts a date on or after the sibling field `startField`. */
export function createEndDateSchema(startField) {
  return dateSchema.test({
    name: 'dateOrder',
    message: `\${path} (\${value}) is before ${startField}`,
    skipAbsent: true,
    test: (date, { parent }) => !(date < parent[startField]),
  });
}
