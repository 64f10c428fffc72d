import { endAwayPeriod } from '../notices/endAwayPeriod.js';

export async function clearAwayPeriod(dependencies, _input, caller) {
  await endAwayPeriod(dependencies, caller.uid);
}
