import { ROLES } from '../domain/catalog.js';
import { createReportSchema, resolveReportSchema } from '../domain/schemas/reports.js';
import { createReport } from './createReport.js';
import { resolveReport } from './resolveReport.js';

export function defineModerationFunctions({ defineCallable }) {
  return {
    createReport: defineCallable(ROLES, createReportSchema, createReport),
    resolveReport: defineCallable(['verifier'], resolveReportSchema, resolveReport),
  };
}
