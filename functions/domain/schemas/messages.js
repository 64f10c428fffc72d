import { object } from 'yup';

import { MAX_LONG_TEXT_LENGTH } from '../limits.js';
import { createTextSchema } from './fields.js';

export const messageSchema = object({ text: createTextSchema(MAX_LONG_TEXT_LENGTH).required() });
