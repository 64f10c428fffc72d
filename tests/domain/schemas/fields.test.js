import { object } from 'yup';

import {
  amountEgpSchema,
  booleanSchema,
  createEndDateSchema,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  createTypedIntegerSchema,
  createTypedPriceSchema,
  dateSchema,
  idSchema,
  timeSchema,
} from '../../../functions/domain/schemas/fields.js';
import { listIssueCodes } from '../support/listIssues.js';

const SCHEMAS = {
  text: createTextSchema(5),
  enum: createEnumSchema(['card', 'wallet']),
  integer: createIntegerSchema({ min: 1, max: 20 }),
  typedInteger: createTypedIntegerSchema({ min: 1, max: 20 }),
  typedPrice: createTypedPriceSchema({ min: 50, max: 200_000 }),
  list: createListSchema(idSchema, 2),
  id: idSchema,
  boolean: booleanSchema,
  amountEgp: amountEgpSchema,
  time: timeSchema,
  date: dateSchema,
};

/** Forms and callables validate a field inside an object, where Yup casts it before it applies the field's tests. */
function createParentSchema(schemaName) {
  return object({ value: SCHEMAS[schemaName].required() });
}

test.each([
  ['text', ' Salma \n', 'Salma'],
  ['typedInteger', '٤', 4],
  ['typedPrice', '٣٠٠٠', 3000],
  ['typedPrice', '3.000', 3000],
  ['typedPrice', '50', 50],
  ['typedPrice', '200 000', 200_000],
])('the %s schema normalises %j to %j', (schemaName, value, expected) => {
  expect(createParentSchema(schemaName).validateSync({ value })).toEqual({ value: expected });
});

test.each([
  ['enum', 'card'],
  ['integer', 1],
  ['integer', 20],
  ['typedPrice', 3000],
  ['list', ['a', 'b']],
  ['id', 'offer-1_1805184000000'],
  ['boolean', false],
  ['amountEgp', 0],
  ['time', '00:00'],
  ['time', '23:59'],
  ['date', '2028-02-29'],
])('the %s schema accepts %j unchanged', (schemaName, value) => {
  expect(createParentSchema(schemaName).validateSync({ value })).toEqual({ value });
});

test.each([
  ['text', '  ', 'required'],
  ['text', 'abcdef', 'maxLength'],
  ['text', 42, 'invalid'],
  ['text', ['a'], 'invalid'],
  ['enum', 'cash', 'invalid'],
  ['integer', 0, 'minValue'],
  ['integer', 21, 'maxValue'],
  ['integer', 1.5, 'integer'],
  ['integer', '2', 'number'],
  ['typedInteger', '1.5', 'integer'],
  ['typedInteger', true, 'number'],
  ['typedPrice', ' ', 'required'],
  ['typedPrice', 'free', 'number'],
  ['typedPrice', '49', 'minValue'],
  ['typedPrice', '200,001', 'maxValue'],
  ['typedPrice', '30.5', 'wholePounds'],
  ['typedPrice', '3,000.50', 'wholePounds'],
  ['list', [], 'minItems'],
  ['list', ['a', 'b', 'c'], 'maxItems'],
  ['list', ['a/b'], 'invalid'],
  ['list', [null], 'required'],
  ['list', '["a"]', 'invalid'],
  ['id', 'a/b', 'invalid'],
  ['id', '..', 'invalid'],
  ['id', '__name__', 'invalid'],
  ['id', 7, 'invalid'],
  ['boolean', 'true', 'invalid'],
  ['amountEgp', -1, 'minValue'],
  ['time', '24:00', 'invalid'],
  ['time', '9:00', 'invalid'],
  ['date', '2027-02-29', 'date'],
  ['date', 20270316, 'invalid'],
])('the %s schema refuses %j first with %s', (schemaName, value, expected) => {
  expect(listIssueCodes(createParentSchema(schemaName), { value })[0]).toBe(expected);
});

describe.each(Object.keys(SCHEMAS))('the %s schema', (schemaName) => {
  test('is optional by default', () => {
    expect(listIssueCodes(object({ value: SCHEMAS[schemaName] }), {})).toEqual([]);
  });

  test.each([undefined, null])('reports %p as missing once required', (value) => {
    expect(listIssueCodes(createParentSchema(schemaName), { value })).toContain('required');
  });
});

test.each([
  ['2027-03-16', []],
  ['2027-03-15', ['dateOrder']],
])('for a start on 2027-03-16, the end date %s has the issues %j', (toDate, expected) => {
  const schema = object({ fromDate: dateSchema, toDate: createEndDateSchema('fromDate') });

  expect(listIssueCodes(schema, { fromDate: '2027-03-16', toDate })).toEqual(expected);
});
