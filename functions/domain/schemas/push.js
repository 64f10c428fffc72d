import { object } from 'yup';

import { createEnumSchema, createTextSchema } from './fields.js';

const MAX_TOKEN_LENGTH = 4096;

export const registerPushTokenSchema = object({
  token: createTextSchema(MAX_TOKEN_LENGTH).required(),
  platform: createEnumSchema(['android', 'ios']).required(),
});

export const unregisterPushTokenSchema = registerPushTokenSchema.pick(['token']);
