import { number, object } from 'yup';

import { LANGUAGES, LEVELS, POLICIES } from '../catalog.js';
import {
  DURATION_MIN_RANGE,
  MAX_LONG_TEXT_LENGTH,
  MAX_MEETING_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  PRICE_EGP_RANGE,
  RIDER_COUNT_RANGE,
} from '../limits.js';
import { SPOT_CODES } from '../spots.js';
import {
  booleanSchema,
  createEnumSchema,
  createListSchema,
  createTextSchema,
  createTypedIntegerSchema,
  createTypedPriceSchema,
} from './fields.js';

const meetingPointSchema = object({
  lat: number().strict().min(-90).max(90).required(),
  lng: number().strict().min(-180).max(180).required(),
  note: createTextSchema(MAX_MEETING_NOTE_LENGTH).default(''),
});

/** The fields of the offer form: every field of an offer except `providerId` and `active`. */
export const offerSchema = object({
  spotCode: createEnumSchema(SPOT_CODES).required(),
  title: createTextSchema(MAX_NAME_LENGTH).required(),
  description: createTextSchema(MAX_LONG_TEXT_LENGTH).default(''),
  level: createEnumSchema(LEVELS).required(),
  languages: createListSchema(createEnumSchema(LANGUAGES), LANGUAGES.length).required(),
  durationMin: createTypedIntegerSchema(DURATION_MIN_RANGE).required(),
  priceEgp: createTypedPriceSchema(PRICE_EGP_RANGE).required(),
  maxRiders: createTypedIntegerSchema(RIDER_COUNT_RANGE).required(),
  policy: createEnumSchema(POLICIES).required(),
  gearIncluded: booleanSchema.required(),
  meetingPoint: meetingPointSchema.default(undefined).required(),
});
