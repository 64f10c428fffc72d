import { object, string } from 'yup';

import { MAX_REPORT_TEXT_LENGTH, REPORT_CATEGORIES, REPORT_RESOLUTIONS, REPORT_TARGET_TYPES } from '../reports.js';
import { createEnumSchema, createOptionalTextSchema, idSchema } from './fields.js';
import { MAX_REASON_LENGTH } from './verification.js';

function createCategorySchema([targetType]) {
  return createEnumSchema(REPORT_TARGET_TYPES.includes(targetType) ? REPORT_CATEGORIES[targetType] : []).required();
}

export const createReportSchema = object({
  targetType: createEnumSchema(REPORT_TARGET_TYPES).required(),
  targetId: idSchema.required(),
  category: string().when('targetType', createCategorySchema),
  details: createOptionalTextSchema(MAX_REPORT_TEXT_LENGTH).when('category', {
    is: 'other',
    then: (schema) => schema.required(),
  }),
});

export const resolveReportSchema = object({
  reportId: idSchema.required(),
  resolution: createEnumSchema(REPORT_RESOLUTIONS).required(),
  reason: createOptionalTextSchema(MAX_REASON_LENGTH).when('resolution', {
    is: 'reject_provider',
    then: (schema) => schema.required(),
  }),
});
