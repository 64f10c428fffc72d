import {
  passwordResetSchema,
  registerUserSchema,
  signInSchema,
  signUpSchema,
} from '../../../functions/domain/schemas/accounts.js';
import { listIssues } from '../support/listIssues.js';

describe('registerUserSchema', () => {
  const input = { role: 'rider', name: 'Lena Vogel', locale: 'de' };

  test.each([{ role: 'rider' }, { role: 'pro' }, { name: 'س'.repeat(80) }])('accepts %j', (changes) => {
    expect(listIssues(registerUserSchema, { ...input, ...changes })).toEqual([]);
  });

  test.each([
    ['the verifier role', { role: 'verifier' }, { path: 'role', code: 'invalid' }],
    ['an unknown locale', { locale: 'ja' }, { path: 'locale', code: 'invalid' }],
    ['a blank name', { name: ' ' }, { path: 'name', code: 'required' }],
    ['a name of 81 characters', { name: 'a'.repeat(81) }, { path: 'name', code: 'maxLength', limit: 80 }],
  ])('refuses %s', (_, changes, expected) => {
    expect(listIssues(registerUserSchema, { ...input, ...changes })).toMatchObject([expected]);
  });
});

describe('signUpSchema', () => {
  const input = { role: 'rider', name: 'Lena Vogel', email: 'lena@example.com', password: '12345678' };

  test('leaves the password as typed', () => {
    expect(signUpSchema.validateSync({ ...input, password: ' Wind ٢٠ ' }).password).toBe(' Wind ٢٠ ');
  });

  test.each([
    ['an email without a domain', { email: 'lena@' }, { path: 'email', code: 'email' }],
    ['a password of 7 characters', { password: '1234567' }, { path: 'password', code: 'minLength', limit: 8 }],
  ])('refuses %s', (_, changes, expected) => {
    expect(listIssues(signUpSchema, { ...input, ...changes })).toMatchObject([expected]);
  });
});

test.each([
  ['signUpSchema', signUpSchema],
  ['signInSchema', signInSchema],
  ['passwordResetSchema', passwordResetSchema],
])('%s normalises an email with capitals and a trailing space', (_, schema) => {
  expect(schema.validateSyncAt('email', { email: 'Lena@Example.com ' })).toBe('lena@example.com');
});

test("signInSchema accepts a 6-character password, which Firebase's reset page allows", () => {
  expect(listIssues(signInSchema, { email: 'lena@example.com', password: '123456' })).toEqual([]);
});
