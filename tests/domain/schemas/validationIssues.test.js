import { array, number, object, string } from 'yup';

import { getValidationIssues } from '../../../functions/domain/schemas/validationIssues.js';
import englishMessages from '../../../locales/en.json';
import { listIssues } from '../support/listIssues.js';

describe.each([
  ['required', null, string().required(), ''],
  ['invalid', null, string().oneOf(['a']), 'b'],
  ['number', null, number(), 'abc'],
  ['integer', null, number().integer(), 1.5],
  ['wholePounds', null, number().integer().meta({ isPrice: true }), 1.5],
  ['minValue', 0, number().min(0), -1],
  ['maxValue', 20, number().max(20), '21'],
  ['minLength', 2, string().min(2), 'a'],
  ['maxLength', 2, string().max(2), 'abc'],
  ['minItems', 1, array().min(1), []],
  ['maxItems', 1, array().max(1), ['a', 'b']],
  ['email', null, string().email(), 'lena'],
  ['walletPhone', null, string().test('walletPhone', () => false), 'a'],
])('the issue %s', (code, limit, fieldSchema, value) => {
  test(`is reported with its path and the limit ${limit}`, () => {
    expect(listIssues(object({ value: fieldSchema }), { value })).toEqual([{ path: 'value', code, limit }]);
  });

  test('has a message', () => {
    expect(englishMessages.validation).toHaveProperty(code);
  });
});

const offerSchema = object({ title: string().required(), meetingPoint: object({ lat: number().required() }) });

test('every invalid field is reported, a nested one with its full path', () => {
  expect(listIssues(offerSchema, {}).map((issue) => issue.path)).toEqual(['title', 'meetingPoint.lat']);
});

test('the error of a validation that aborts early gives one issue', async () => {
  const error = await offerSchema.validate({ meetingPoint: { lat: 28 } }).catch((validationError) => validationError);

  expect(getValidationIssues(error)).toEqual([{ path: 'title', code: 'required', limit: null }]);
});
