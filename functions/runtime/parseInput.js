import { ValidationError } from 'yup';

import { getValidationIssues } from '../domain/schemas/validationIssues.js';
import { RefusalError } from './RefusalError.js';

/** Returns `data` as normalised by the Yup `schema`, without unknown keys, or refuses with `invalid_input`. */
export function parseInput(schema, data) {
  try {
    return schema.validateSync(data ?? {}, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new RefusalError('invalid_input', error.message, getValidationIssues(error)[0]);
  }
}
