import { RefusalError } from '../../functions/runtime/RefusalError.js';

/** Returns 'ok' or the refusal reason of `operation`. Any other error propagates and fails the test. */
export async function getOutcome(operation) {
  try {
    await operation();
    return 'ok';
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return error.details.reason;
  }
}

async function getFinalOutcome(operation) {
  const outcome = await getOutcome(operation);
  return outcome === 'retry_later' ? getFinalOutcome(operation) : outcome;
}

/** Starts all `operations` in one tick and returns their outcomes. Like the app, it repeats one on `retry_later`. */
export function runConcurrently(operations) {
  return Promise.all(operations.map(getFinalOutcome));
}

export function countOutcomes(outcomes) {
  return outcomes.reduce((counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }), {});
}
