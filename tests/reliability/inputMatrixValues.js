const FREE_TEXT_FIELDS = ['details', 'issuer', 'name', 'number', 'reason', 'text', 'token'];

/** Values that no field accepts. */
const INVALID_VALUES = {
  negative: -1,
  fractional: 1.5,
  'an oversized number': 1e300,
  'an oversized string': 'x'.repeat(100_000),
  'an oversized list': Array(10_000).fill('a'),
  'an empty list': [],
  'an object': { value: 1 },
  'an object without toString': { toString: 1 },
};

function getMistypedValues(validValue) {
  if (typeof validValue === 'string') return { 'a number': 1, 'a boolean': true, 'a list': [validValue] };
  return { 'a string': String(validValue) };
}

function getInvalidValues(field, validValue, optionalFields) {
  return {
    ...INVALID_VALUES,
    ...getMistypedValues(validValue),
    ...(!optionalFields.includes(field) && { missing: undefined, null: null, empty: '', blank: ' ' }),
    ...(!FREE_TEXT_FIELDS.includes(field) && { 'a path': 'a/b', 'a parent path': '..', 'a reserved id': '__a__' }),
  };
}

function replaceField(container, field, value) {
  return Object.assign(Array.isArray(container) ? [] : {}, container, { [field]: value });
}

/** Returns `{ description, input }` for each way to make one field of `validInput`, at any depth, invalid. */
export function listInvalidInputs(validInput, optionalFields = []) {
  return Object.entries(validInput).flatMap(([field, validValue]) => {
    const fieldCases = Object.entries(getInvalidValues(field, validValue, optionalFields)).map(([label, value]) => ({
      description: `${field} is ${label}`,
      input: replaceField(validInput, field, value),
    }));
    if (typeof validValue !== 'object') return fieldCases;

    const nestedCases = listInvalidInputs(validValue).map(({ description, input }) => ({
      description: `${field}.${description}`,
      input: replaceField(validInput, field, input),
    }));
    return [...fieldCases, ...nestedCases];
  });
}
