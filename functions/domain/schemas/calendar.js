import { object } from 'yup';

import { ISO_WEEKDAYS } from '../catalog.js';
import { MAX_SLOTS_PER_CALL, RIDER_COUNT_RANGE } from '../limits.js';
import {
  booleanSchema,
  createEndDateSchema,
  createIntegerSchema,
  createListSchema,
  dateSchema,
  idSchema,
  timeSchema,
} from './fields.js';

const MAX_START_TIMES = 48;

export const createSlotsSchema = object({
  offerId: idSchema.required(),
  fromDate: dateSchema.required(),
  toDate: createEndDateSchema('fromDate').required(),
  isoWeekdays: createListSchema(createIntegerSchema({ min: 1, max: 7 }), ISO_WEEKDAYS.length).required(),
  startTimes: createListSchema(timeSchema, MAX_START_TIMES).required(),
  capacity: createIntegerSchema(RIDER_COUNT_RANGE).required(),
});

export const removeSlotsSchema = object({ slotIds: createListSchema(idSchema, MAX_SLOTS_PER_CALL).required() });

export const setSlotCapacitySchema = object({
  slotId: idSchema.required(),
  capacity: createIntegerSchema({ min: 0, max: RIDER_COUNT_RANGE.max }).required(),
});

export const setAwayPeriodSchema = object({
  awayFrom: dateSchema.required(),
  awayUntil: createEndDateSchema('awayFrom').required(),
  shouldCancelBookings: booleanSchema,
  expectedBookingCount: createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }),
});

export const clearAwayPeriodSchema = object({});
