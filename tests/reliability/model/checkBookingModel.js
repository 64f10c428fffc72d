import { addHours } from 'date-fns/addHours';
import * as fc from 'fast-check';

import { createBackend } from '../../support/createBackend.js';
import { getOutcome } from '../runConcurrently.js';
import { createFixture, readState } from './fixture.js';
import { expectSettledInvariants, expectStepInvariants } from './invariants.js';
import { GATEWAY_METHODS, JOB_NAMES, STEP_TYPES, stepArbitrary } from './steps.js';

const MAX_STEPS_PER_SEQUENCE = 150;

/** Runs `steps`, checking the invariants after each delivery. Returns the `{ type, outcome }` of each. */
async function runSteps(fixture, steps) {
  const results = [];
  let state = await readState(fixture);
  for (const [index, step] of steps.entries()) {
    const operation = STEP_TYPES[step.type]({ ...fixture, ...state, requestId: `request-${index}` }, step);
    if (!operation) continue;

    for (let delivery = 0; delivery < step.deliveryCount; delivery += 1) {
      results.push({ type: step.type, outcome: await getOutcome(operation) });
      state = await readState(fixture);
      expectStepInvariants({ ...fixture, ...state });
    }
  }
  return results;
}

async function settleJobs({ clock, faultInjector, runJob }) {
  // A payment that has been pending for a day is checked only daily.
  clock.setNow(addHours(clock.getNow(), 24));
  for (const operation of GATEWAY_METHODS) faultInjector.setFault({ operation, failureCount: 0 });
  for (const jobName of JOB_NAMES) expect(await runJob(jobName)).toEqual({ failureCount: 0 });
}

async function runSequence({ instructorCount, steps }) {
  const backend = createBackend();
  try {
    const fixture = await createFixture(backend, { instructorCount });
    const results = await runSteps(fixture, steps);
    await settleJobs(backend);
    await expectSettledInvariants({ ...fixture, ...(await readState(fixture)) });
    return results;
  } finally {
    await backend.dispose();
  }
}

const sequenceArbitrary = fc.record({
  instructorCount: fc.integer({ min: 1, max: 2 }),
  steps: fc.array(stepArbitrary, { maxLength: MAX_STEPS_PER_SEQUENCE, size: 'max' }),
});

/**
 * Runs random sequences, each on an empty backend and with the next seed after `firstSeed`, until `operationCount`
 * operations have run. A violation fails with its seed and a shrunk sequence. Returns the step types that succeeded.
 */
export async function checkBookingModel({ firstSeed, operationCount }) {
  const results = [];
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    results.push(...(await runSequence(sequence)));
  });
  for (let seed = firstSeed; results.length < operationCount; seed += 1) {
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, includeErrorInReport: true });
  }
  return new Set(results.filter(({ outcome }) => outcome === 'ok').map(({ type }) => type));
}
