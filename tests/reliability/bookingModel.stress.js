import { checkBookingModel } from './model/checkBookingModel.js';
import { STEP_TYPES } from './model/steps.js';

const operationCount = Number(process.env.STRESS_OPERATION_COUNT ?? 10_000);
const firstSeed = Number(process.env.STRESS_SEED ?? 1000);

jest.setTimeout(60 * 60_000);

test(`${operationCount} random operations of every type violate no seat, money or listing invariant`, async () => {
  const succeededTypes = await checkBookingModel({ firstSeed, operationCount });

  expect(succeededTypes).toEqual(new Set(Object.keys(STEP_TYPES)));
});
