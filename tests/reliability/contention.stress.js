import { readBookedSeats } from '../support/bookingFactories.js';
import { createOpenSlot } from '../support/factories.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { holdConcurrently } from './holdConcurrently.js';

const backend = setUpBackend();

jest.setTimeout(10 * 60_000);

test.each([
  [50, 46],
  [200, 196],
])('%i simultaneous holds on 4 seats sell 4 and refuse %i as slot_full', async (riderCount, refusalCount) => {
  const target = await createOpenSlot(backend, { slot: { capacity: 4 } });

  expect(await holdConcurrently(backend, Array(riderCount).fill(target))).toEqual({ ok: 4, slot_full: refusalCount });
  expect(await backend.listDocuments('bookings')).toHaveLength(4);
  expect(await readBookedSeats(backend, target.slot)).toBe(4);
});
