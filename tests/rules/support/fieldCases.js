// Rows of `[field, description, expected decision, value]` for the fields that a client may write.

export function listTextCases(field, { maxLength, isRequired }) {
  return [
    [field, 'an empty string', isRequired ? 'denied' : 'allowed', ''],
    [field, `${maxLength} characters`, 'allowed', 'a'.repeat(maxLength)],
    [field, `${maxLength + 1} characters`, 'denied', 'a'.repeat(maxLength + 1)],
    [field, 'a list', 'denied', ['a']],
  ];
}

export function listIntegerCases(field, { min, max }) {
  return [
    [field, min - 1, 'denied', min - 1],
    [field, min, 'allowed', min],
    [field, max, 'allowed', max],
    [field, max + 1, 'denied', max + 1],
    [field, 'a fraction', 'denied', min + 0.5],
    [field, 'a numeric string', 'denied', String(min)],
  ];
}

export function listEnumCases(field, values) {
  return [...values.map((value) => [field, value, 'allowed', value]), [field, 'an unknown value', 'denied', 'unknown']];
}

export function listSubsetCases(field, values, { isRequired }) {
  return [
    [field, 'an empty list', isRequired ? 'denied' : 'allowed', []],
    [field, 'every known value', 'allowed', values],
    [field, 'an unknown value', 'denied', [values[0], 'unknown']],
    [field, 'a duplicate value', 'denied', [values[0], values[0]]],
    [field, 'a string', 'denied', values[0]],
  ];
}
