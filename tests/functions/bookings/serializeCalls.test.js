import { setImmediate as waitForNextTick } from 'node:timers/promises';

import { serializeCalls } from '../../../functions/bookings/serializeCalls.js';

/** Calls a serialized operation with each of `inputs` at once, and returns the order of its starts and ends. */
async function recordEvents(inputs) {
  const events = [];
  async function runOperation(_, { name, error }) {
    events.push(`start ${name}`);
    await waitForNextTick();
    if (error) throw error;
    events.push(`end ${name}`);
  }
  const runSerialized = serializeCalls(runOperation, ({ key }) => key);
  await Promise.allSettled(inputs.map((input) => runSerialized({}, input)));
  return events;
}

test('calls with the same key do not overlap', async () => {
  const events = await recordEvents([
    { name: 'a', key: 1 },
    { name: 'b', key: 1 },
  ]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('calls with different keys overlap', async () => {
  const events = await recordEvents([
    { name: 'a', key: 1 },
    { name: 'b', key: 2 },
  ]);

  expect(events).toEqual(['start a', 'start b', 'end a', 'end b']);
});

test('a failed call does not block the next one', async () => {
  const events = await recordEvents([
    { name: 'a', key: 1, error: new Error('refused') },
    { name: 'b', key: 1 },
  ]);

  expect(events).toEqual(['start a', 'start b', 'end b']);
});
