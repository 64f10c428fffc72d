import { object } from 'yup';

import { createTextSchema } from '../../../functions/domain/schemas/fields.js';
import { parseInput } from '../../../functions/runtime/parseInput.js';
import { expectRefusal } from '../../support/expectRefusal.js';

const schema = object({ name: createTextSchema(10).required() });

async function parseName(data) {
  return parseInput(schema, data);
}

test('parseInput normalises values and drops unknown keys', async () => {
  expect(await parseName({ name: ' Lena ', role: 'verifier' })).toEqual({ name: 'Lena' });
});

test('parseInput names the field and the limit that it exceeds', async () => {
  await expectRefusal(parseName({ name: 'x'.repeat(11) }), 'invalid_input', {
    path: 'name',
    code: 'maxLength',
    limit: 10,
  });
});

test('parseInput treats null data as having no fields', async () => {
  await expectRefusal(parseName(null), 'invalid_input', { path: 'name', code: 'required' });
});

test.each([
  ['a key named constructor', { name: 'Lena', constructor: 1 }],
  ['a key named __proto__', JSON.parse('{"name": "Lena", "__proto__": 1}')],
  ['a value whose toString is not a function', { name: { toString: 1 } }],
  ['3,000 levels of nesting', { name: JSON.parse('['.repeat(3000) + ']'.repeat(3000)) }],
])('parseInput refuses %s', async (_, data) => {
  await expectRefusal(parseName(data), 'invalid_input');
});

test('parseInput does not echo a large mistyped value', async () => {
  await expect(parseName({ name: ['x'.repeat(100_000)] })).rejects.toHaveProperty('message.length', 300);
});
