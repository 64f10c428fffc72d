import { object } from 'yup';

import { LANGUAGES, PROVIDER_TYPES } from '../catalog.js';
import { INSTRUCTOR_COUNT_RANGE, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { SPOT_CODES } from '../spots.js';
import { createEnumSchema, createListSchema, createTextSchema, createTypedIntegerSchema } from './fields.js';

export const providerProfileSchema = object({
  type: createEnumSchema(PROVIDER_TYPES).required(),
  displayName: createTextSchema(MAX_NAME_LENGTH).required(),
  bio: createTextSchema(MAX_LONG_TEXT_LENGTH).default(''),
  spots: createListSchema(createEnumSchema(SPOT_CODES), SPOT_CODES.length).required(),
  languages: createListSchema(createEnumSchema(LANGUAGES), LANGUAGES.length).required(),
  instructorCount: createTypedIntegerSchema(INSTRUCTOR_COUNT_RANGE).required(),
});
