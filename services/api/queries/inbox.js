export const INBOX_QUERIES = {};
