import { getValidationIssues } from '../../../functions/domain/schemas/validationIssues.js';

/** Returns every issue that `schema` finds in `value`; none if it is valid. */
export function listIssues(schema, value) {
  try {
    schema.validateSync(value, { abortEarly: false });
    return [];
  } catch (error) {
    return getValidationIssues(error);
  }
}

export function listIssueCodes(schema, value) {
  return [...new Set(listIssues(schema, value).map((issue) => issue.code))];
}
