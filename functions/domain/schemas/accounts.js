import { object, string } from 'yup';

import { LANGUAGES, SIGN_UP_ROLES } from '../catalog.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { normalizeEmail } from '../normalization.js';
import { createEnumSchema, createNormalizedSchema, createTextSchema } from './fields.js';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = createNormalizedSchema(normalizeEmail).required().max(254).email();

export const registerUserSchema = object({
  role: createEnumSchema(SIGN_UP_ROLES).required(),
  name: createTextSchema(MAX_NAME_LENGTH).required(),
  locale: createEnumSchema(LANGUAGES).required(),
});

export const signUpSchema = registerUserSchema.pick(['role', 'name']).shape({
  email: emailSchema,
  password: string().required().min(MIN_PASSWORD_LENGTH).max(128),
});

export const signInSchema = object({ email: emailSchema, password: string().required() });

export const passwordResetSchema = object({ email: emailSchema });

export const requestDeletionSchema = object({});
