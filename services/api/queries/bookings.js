export const BOOKING_QUERIES = {};
