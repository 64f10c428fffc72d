export const VERIFICATION_QUERIES = {};
