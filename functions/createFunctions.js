import { defineAccountFunctions } from './accounts/index.js';
import { defineBookingFunctions } from './bookings/index.js';
import { defineCalendarFunctions } from './calendar/index.js';
import { defineChatFunctions } from './chat/index.js';
import { defineListingFunctions } from './listings/index.js';
import { defineMediaFunctions } from './media/index.js';
import { defineModerationFunctions } from './moderation/index.js';
import { defineNoticeFunctions } from './notices/index.js';
import { definePaymentFunctions } from './payments/index.js';
import { defineReviewFunctions } from './reviews/index.js';
import { createDefiners } from './runtime/createDefiners.js';
import { defineVerificationFunctions } from './verification/index.js';

/** Returns every Cloud Function by name. `dependencies` is `{ db, auth, clock, paymentGateway, mediaStore, pushService }`. */
export function createFunctions(dependencies) {
  const definers = createDefiners(dependencies);
  return {
    ...defineAccountFunctions(definers),
    ...defineBookingFunctions(definers),
    ...defineCalendarFunctions(definers),
    ...defineChatFunctions(definers),
    ...defineListingFunctions(definers),
    ...defineMediaFunctions(definers),
    ...defineModerationFunctions(definers),
    ...defineNoticeFunctions(definers),
    ...definePaymentFunctions(definers),
    ...defineReviewFunctions(definers),
    ...defineVerificationFunctions(definers),
  };
}
