import { expectRefusal } from '../../support/expectRefusal.js';
import { createOpenSlot, createProvider, createSlot } from '../../support/factories.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { createListedSlot, readOpenDates } from '../listings/listingSupport.js';

const backend = setUpBackend();

describe('removeSlots', () => {
  test('takes the slot out of the calendar and of search', async () => {
    const { provider, offer, slot } = await createListedSlot(backend);

    await provider.callFunction('removeSlots', { slotIds: [slot.id] });

    expect(await backend.listDocuments('slots')).toEqual([]);
    expect(await readOpenDates(backend, offer)).toEqual({});
  });

  test('ignores a repeated id and a slot that is already removed', async () => {
    const { provider, slot } = await createOpenSlot(backend);

    const result = await provider.callFunction('removeSlots', { slotIds: [slot.id, slot.id, 'removed'] });

    expect(result).toEqual({ removedCount: 1 });
  });

  test('removes nothing if one slot has bookings', async () => {
    const { provider, offer, slot } = await createOpenSlot(backend);
    const bookedSlot = await createSlot(backend, offer, { start: new Date('2027-03-17T08:00:00Z'), booked: 1 });

    const removal = provider.callFunction('removeSlots', { slotIds: [slot.id, bookedSlot.id] });

    await expectRefusal(removal, 'slot_has_bookings', { count: 1 });
    expect(await backend.listDocuments('slots')).toHaveLength(2);
  });

  test("refuses another provider's slot", async () => {
    const { slot } = await createOpenSlot(backend);
    const otherProvider = await createProvider(backend);

    await expectRefusal(otherProvider.callFunction('removeSlots', { slotIds: [slot.id] }), 'not_found');
  });
});

describe('setSlotCapacity', () => {
  function setCapacity({ provider, slot }, capacity) {
    return provider.callFunction('setSlotCapacity', { slotId: slot.id, capacity });
  }

  test('takes a slot out of search at 0', async () => {
    const supply = await createListedSlot(backend);

    await setCapacity(supply, 0);

    expect(await readOpenDates(backend, supply.offer)).toEqual({});
  });

  test('goes down to booked, even if maxRiders is now lower', async () => {
    const supply = await createOpenSlot(backend, { offer: { maxRiders: 1 }, slot: { capacity: 4, booked: 2 } });

    await setCapacity(supply, 2);

    expect(await backend.listDocuments('slots')).toMatchObject([{ capacity: 2, booked: 2 }]);
  });

  test('refuses a capacity below booked', async () => {
    const supply = await createOpenSlot(backend, { slot: { booked: 2 } });

    await expectRefusal(setCapacity(supply, 1), 'capacity_below_booked', { count: 2 });
  });

  test('refuses an increase above maxRiders', async () => {
    await expectRefusal(setCapacity(await createOpenSlot(backend), 5), 'capacity_above_max_riders', { count: 4 });
  });

  test("refuses another provider's slot", async () => {
    const { slot } = await createOpenSlot(backend);

    await expectRefusal(setCapacity({ provider: await createProvider(backend), slot }, 1), 'not_found');
  });
});
