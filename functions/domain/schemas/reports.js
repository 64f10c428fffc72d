import { object, string } from 'yup';

import { MAX_REPORT_TEXT_LENGTH, REPORT_CATEGORIES, REPORT_RESOLUTIONS, REPORT_TARGET_TYPES } from '../reports.js';
import { createEnumSchema, createTextSchema, idSchema } from './fields.js';

function createCategorySchema([targetType]) {
  return createEnumSchema(REPORT_TARGET_TYPES.includes(targetType) ? REPORT_CATEGORIES[targetType] : []).required();
}

/** Accepts text that is optional unless the sibling `field` equals `value`. */
function createExplanationSchema(field, value) {
  return createTextSchema(MAX_REPORT_TEXT_LENGTH)
    .default('')
    .when(field, { is: value, then: (schema) => schema.required() });
}

export const createReportSchema = object({
  targetType: createEnumSchema(REPORT_TARGET_TYPES).required(),
  targetId: idSchema.required(),
  category: string().when('targetType', createCategorySchema),
  details: createExplanationSchema('category', 'other'),
});

export const resolveReportSchema = object({
  reportId: idSchema.required(),
  resolution: createEnumSchema(REPORT_RESOLUTIONS).required(),
  reason: createExplanationSchema('resolution', 'reject_provider'),
});
