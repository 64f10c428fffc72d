export const CHECKOUT_QUERIES = {};
