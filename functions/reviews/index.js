import { createReviewSchema, replyToReviewSchema } from '../domain/schemas/reviews.js';
import { createReview } from './createReview.js';
import { replyToReview } from './replyToReview.js';

export function defineReviewFunctions({ defineCallable }) {
  return {
    createReview: defineCallable(['rider'], createReviewSchema, createReview),
    replyToReview: defineCallable(['pro'], replyToReviewSchema, replyToReview),
  };
}
