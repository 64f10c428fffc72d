import { ACCOUNT_QUERIES } from './accounts';
import { BOOKING_QUERIES } from './bookings';
import { CHECKOUT_QUERIES } from './checkout';
import { DASHBOARD_QUERIES } from './dashboard';
import { INBOX_QUERIES } from './inbox';
import { SUPPLY_QUERIES } from './supply';
import { VERIFICATION_QUERIES } from './verification';

/**
 * Every read that the app makes, by name. Each maps its parameters to `{ collectionName, documentId }` for one
 * document, or to `{ collectionName, constraints, pageSize }` for a list, which is paged if it has a `pageSize`.
 */
export const QUERIES = {
  ...ACCOUNT_QUERIES,
  ...BOOKING_QUERIES,
  ...CHECKOUT_QUERIES,
  ...DASHBOARD_QUERIES,
  ...INBOX_QUERIES,
  ...SUPPLY_QUERIES,
  ...VERIFICATION_QUERIES,
};
