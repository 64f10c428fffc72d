import { requestHold } from '../support/bookingFactories.js';
import { createRider } from '../support/factories.js';
import { countOutcomes, runConcurrently } from './runConcurrently.js';

/** One new rider for each `{ offer, slot }` of `targets` calls `createHold` at once. Returns the count of each outcome. */
export async function holdConcurrently(backend, targets) {
  const scenarios = await Promise.all(
    targets.map(async (target) => ({ ...target, rider: await createRider(backend) })),
  );
  const operations = scenarios.map((scenario) => () => requestHold(scenario, { requestId: 'request-1' }));
  return countOutcomes(await runConcurrently(operations));
}
