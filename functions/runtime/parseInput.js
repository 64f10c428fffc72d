import { ValidationError } from 'yup';

import { getValidationIssues } from '../domain/schemas/validationIssues.js';
import { RefusalError } from './RefusalError.js';

const MAX_NESTING_DEPTH = 5;
const MAX_MESSAGE_LENGTH = 300;

/** Yup throws a TypeError on a key such as `toString`, and overflows the stack when it prints a deeply nested value. */
function isPlainData(value, depth = 1) {
  if (typeof value !== 'object' || value === null) return true;
  if (depth > MAX_NESTING_DEPTH) return false;
  return Object.keys(value).every((key) => !(key in Object.prototype) && isPlainData(value[key], depth + 1));
}

/** Returns `data` as normalised by the Yup `schema`, without unknown keys, or refuses with `invalid_input`. */
export function parseInput(schema, data) {
  if (!isPlainData(data)) {
    const message = `data has a key of Object.prototype or more than ${MAX_NESTING_DEPTH} levels of nesting`;
    throw new RefusalError('invalid_input', message, { path: '', code: 'invalid', limit: null });
  }
  try {
    return schema.validateSync(data ?? {}, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // Yup's message quotes a mistyped value in full.
    throw new RefusalError('invalid_input', error.message.slice(0, MAX_MESSAGE_LENGTH), getValidationIssues(error)[0]);
  }
}
