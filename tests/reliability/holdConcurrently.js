import { createFunctions } from '../../functions/createFunctions.js';
import { requestHold } from '../support/bookingFactories.js';
import { createRider } from '../support/factories.js';
import { countOutcomes, runConcurrently } from './runConcurrently.js';

/** One instance serializes the holds on a slot, so transactions overlap only across instances. */
const DEFAULT_INSTANCE_COUNT = 4;

/**
 * Creates a rider for each `{ offer, slot, riderOverrides }` of `targets`, and has all of them call `createHold` at
 * once. Returns the count of each outcome.
 */
export async function holdConcurrently(backend, targets, instanceCount = DEFAULT_INSTANCE_COUNT) {
  const instances = Array.from({ length: instanceCount }, () => ({ ...backend, functions: createFunctions(backend) }));
  const operations = await Promise.all(
    targets.map(async ({ offer, slot, riderOverrides }, index) => {
      const rider = await createRider(instances[index % instanceCount], riderOverrides);
      return () => requestHold({ rider, offer, slot }, { requestId: 'request-1' });
    }),
  );
  return countOutcomes(await runConcurrently(operations));
}
