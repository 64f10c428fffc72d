import { checkBookingModel } from './model/checkBookingModel.js';
import { STEP_TYPES } from './model/steps.js';

// Shrinking a failed sequence takes much longer than a passing run.
jest.setTimeout(10 * 60_000);

test('300 random operations of every type violate no seat, money or listing invariant', async () => {
  const succeededTypes = await checkBookingModel({ firstSeed: 1, operationCount: 300 });

  expect(succeededTypes).toEqual(new Set(Object.keys(STEP_TYPES)));
});
