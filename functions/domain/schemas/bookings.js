import { object } from 'yup';

import { POLICIES } from '../catalog.js';
import { CHECK_IN_CODE_ALPHABET, CHECK_IN_CODE_LENGTH } from '../checkInCredentials.js';
import { MAX_SLOTS_PER_CALL, RIDER_COUNT_RANGE } from '../limits.js';
import { normalizeCheckInCode } from '../normalization.js';
import {
  amountEgpSchema,
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createNormalizedSchema,
  idSchema,
} from './fields.js';

const CHECK_IN_CODE_PATTERN = new RegExp(`^[${CHECK_IN_CODE_ALPHABET}]{${CHECK_IN_CODE_LENGTH}}$`);

export const bookingIdSchema = object({ bookingId: idSchema.required() });
export const rescheduleRequestIdSchema = object({ rescheduleRequestId: idSchema.required() });

export const createHoldSchema = object({
  requestId: idSchema.required(),
  slotId: idSchema.required(),
  riders: createIntegerSchema(RIDER_COUNT_RANGE).required(),
  expectedTotalEgp: amountEgpSchema.required(),
  expectedPolicy: createEnumSchema(POLICIES).required(),
});

export const cancelBookingSchema = bookingIdSchema.shape({ expectedRefundEgp: amountEgpSchema.required() });

export const declareBadWeatherSchema = object({ slotIds: createListSchema(idSchema, MAX_SLOTS_PER_CALL).required() });

export const requestRescheduleSchema = bookingIdSchema.shape({
  newSlotId: idSchema.required(),
  expectedTotalEgp: amountEgpSchema.required(),
});

export const checkInCodeSchema = createNormalizedSchema(normalizeCheckInCode).test({
  name: 'checkInCode',
  message: `\${path} is not ${CHECK_IN_CODE_LENGTH} characters of ${CHECK_IN_CODE_ALPHABET}`,
  test: (code) => !code || CHECK_IN_CODE_PATTERN.test(code),
});

const qrFieldSchema = idSchema.when('checkInCode', ([checkInCode], schema) =>
  checkInCode ? schema : schema.required(),
);

/** Takes either a typed `checkInCode`, or the `bookingId` and `qrToken` of a QR code. */
export const scanCheckInSchema = object({
  requestId: idSchema.required(),
  checkInCode: checkInCodeSchema,
  bookingId: qrFieldSchema,
  qrToken: qrFieldSchema,
});

export const recordAttendanceSchema = bookingIdSchema.shape({ attended: booleanSchema.required() });
