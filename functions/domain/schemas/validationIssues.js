const MISSING_VALUE_TYPES = ['optionality', 'nullable', 'required'];

function getIssueCode({ type, params }) {
  if (MISSING_VALUE_TYPES.includes(type)) return 'required';
  if (type === 'typeError') return params.type === 'number' ? 'number' : 'invalid';
  if (type === 'oneOf' || type === 'matches') return 'invalid';
  if (type === 'integer') return params.spec.meta?.isPrice ? 'wholePounds' : 'integer';
  if (type !== 'min' && type !== 'max') return type;
  if (Array.isArray(params.value)) return `${type}Items`;
  return typeof params.value === 'string' ? `${type}Length` : `${type}Value`;
}

/**
 * Converts a Yup ValidationError into `{ path, code, limit }` issues. The app translates `validation.<code>`; the code
 * of a custom test is its name.
 */
export function getValidationIssues(validationError) {
  const errors = validationError.inner.length > 0 ? validationError.inner : [validationError];
  return errors.map((error) => ({
    path: error.path,
    code: getIssueCode(error),
    limit: error.params.min ?? error.params.max ?? null,
  }));
}
