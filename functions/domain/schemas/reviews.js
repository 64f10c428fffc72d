import { object } from 'yup';

import { MAX_REVIEW_LENGTH, STAR_RANGE } from '../limits.js';
import { createIntegerSchema, createOptionalTextSchema, createTextSchema, idSchema } from './fields.js';

export const createReviewSchema = object({
  bookingId: idSchema.required(),
  stars: createIntegerSchema(STAR_RANGE).required(),
  text: createOptionalTextSchema(MAX_REVIEW_LENGTH),
});

export const replyToReviewSchema = object({
  reviewId: idSchema.required(),
  text: createTextSchema(MAX_REVIEW_LENGTH).required(),
});
