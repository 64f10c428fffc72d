export const DASHBOARD_QUERIES = {};
