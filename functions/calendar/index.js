import {
  clearAwayPeriodSchema,
  createSlotsSchema,
  removeSlotsSchema,
  setAwayPeriodSchema,
  setSlotCapacitySchema,
} from '../domain/schemas/calendar.js';
import { clearAwayPeriod } from './clearAwayPeriod.js';
import { createSlots } from './createSlots.js';
import { removeSlots } from './removeSlots.js';
import { setAwayPeriod } from './setAwayPeriod.js';
import { setSlotCapacity } from './setSlotCapacity.js';

export function defineCalendarFunctions({ defineCallable }) {
  return {
    createSlots: defineCallable(['pro'], createSlotsSchema, createSlots),
    removeSlots: defineCallable(['pro'], removeSlotsSchema, removeSlots),
    setSlotCapacity: defineCallable(['pro'], setSlotCapacitySchema, setSlotCapacity),
    setAwayPeriod: defineCallable(['pro'], setAwayPeriodSchema, setAwayPeriod, { timeoutSeconds: 540 }),
    clearAwayPeriod: defineCallable(['pro'], clearAwayPeriodSchema, clearAwayPeriod),
  };
}
