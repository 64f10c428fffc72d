import { subSeconds } from 'date-fns/subSeconds';

import {
  getSlotRefusalReason,
  hasFreeInstructor,
  isAwayInRange,
  isAwayOnDate,
  subtractBookingSeats,
} from '../../functions/domain/availability.js';
import { buildOffer, buildProvider, buildSlot, NOW, SESSION_START } from '../support/builders.js';

/** `timeRange` is 'HH:mm-HH:mm' in Cairo on the default session's date. */
function buildSlotAt(timeRange, booked = 0) {
  const [start, end] = timeRange.split('-').map((time) => new Date(`2027-03-16T${time}:00+02:00`));
  return buildSlot({ start, end, booked });
}

describe('getSlotRefusalReason', () => {
  const defaults = {
    slot: buildSlot(),
    offer: buildOffer(),
    provider: buildProvider(),
    providerSlots: [],
    riders: 1,
    now: NOW,
  };

  test.each([
    ['one second before the start', { now: subSeconds(SESSION_START, 1) }],
    ['exactly the remaining seats', { slot: buildSlot({ booked: 2 }), riders: 2 }],
    ["the offer's maximum of riders", { riders: 4 }],
  ])('returns null for %s', (_, overrides) => {
    expect(getSlotRefusalReason({ ...defaults, ...overrides })).toBeNull();
  });

  test.each([
    ['provider_not_verified', 'a pending provider', { provider: buildProvider({ verificationStatus: 'pending' }) }],
    ['provider_not_verified', 'a rejected provider', { provider: buildProvider({ verificationStatus: 'rejected' }) }],
    ['offer_inactive', 'an inactive offer', { offer: buildOffer({ active: false }) }],
    ['slot_started', 'the start instant', { now: SESSION_START }],
    ['slot_closed', 'a closed slot', { slot: buildSlot({ closedAt: NOW }) }],
    ['provider_away', 'an away date', { provider: buildProvider({ awayFrom: '2027-03-16', awayUntil: '2027-03-16' }) }],
    ['too_many_riders', 'more riders than maxRiders', { offer: buildOffer({ maxRiders: 2 }), riders: 3 }],
    ['slot_full', 'one rider more than the remaining seats', { slot: buildSlot({ booked: 2 }), riders: 3 }],
    ['instructor_busy', 'an overlapping booked slot', { providerSlots: [buildSlotAt('09:00-11:00', 1)] }],
  ])('returns %s for %s', (expected, _, overrides) => {
    expect(getSlotRefusalReason({ ...defaults, ...overrides })).toBe(expected);
  });
});

describe('hasFreeInstructor for 10:00-12:00', () => {
  const slot = buildSlotAt('10:00-12:00');
  const instructor = buildProvider();
  const buildBookedSlots = (timeRanges) => timeRanges.map((timeRange) => buildSlotAt(timeRange, 1));

  test.each([
    [false, ['09:00-11:00']],
    [false, ['11:59-13:00']],
    [false, ['10:30-11:00']],
    [false, ['08:00-14:00']],
    [true, ['08:00-10:00', '12:00-14:00']],
  ])('is %s for an instructor booked %j', (expected, timeRanges) => {
    expect(hasFreeInstructor({ slot, provider: instructor, providerSlots: buildBookedSlots(timeRanges) })).toBe(
      expected,
    );
  });

  test.each([
    [true, ['09:00-11:00']],
    [true, ['09:00-11:00', '11:00-13:00']],
    [true, ['08:00-10:00', '09:00-11:00']],
    [false, ['09:00-11:00', '10:30-13:00']],
    [false, ['08:00-10:30', '09:00-11:00']],
  ])('is %s for a school of two instructors booked %j', (expected, timeRanges) => {
    const provider = buildProvider({ type: 'school', instructorCount: 2 });

    expect(hasFreeInstructor({ slot, provider, providerSlots: buildBookedSlots(timeRanges) })).toBe(expected);
  });

  test('counts an instructor as one person whatever their instructorCount', () => {
    const provider = buildProvider({ type: 'instructor', instructorCount: 5 });

    expect(hasFreeInstructor({ slot, provider, providerSlots: buildBookedSlots(['09:00-11:00']) })).toBe(false);
  });

  test('ignores an overlapping slot without bookings', () => {
    expect(hasFreeInstructor({ slot, provider: instructor, providerSlots: [buildSlotAt('09:00-11:00')] })).toBe(true);
  });

  test('is true once the slot itself has a booking', () => {
    const bookedSlot = buildSlotAt('10:00-12:00', 1);

    expect(hasFreeInstructor({ slot: bookedSlot, provider: instructor, providerSlots: [bookedSlot] })).toBe(true);
  });
});

describe('an away period from 15 to 17 March', () => {
  const provider = { awayFrom: '2027-03-15', awayUntil: '2027-03-17' };

  test('includes its first and last date', () => {
    const dates = ['2027-03-14', '2027-03-15', '2027-03-17', '2027-03-18'];

    expect(dates.filter((date) => isAwayOnDate(provider, date))).toEqual(['2027-03-15', '2027-03-17']);
  });

  test.each([
    ['2027-03-10', '2027-03-14', false],
    ['2027-03-10', '2027-03-15', true],
    ['2027-03-10', '2027-03-20', true],
    ['2027-03-18', '2027-03-20', false],
  ])('overlaps %s to %s: %s', (fromDate, toDate, expected) => {
    expect(isAwayInRange(provider, { fromDate, toDate })).toBe(expected);
  });
});

test('a provider without an away period is not away', () => {
  expect(isAwayOnDate({ awayFrom: null, awayUntil: null }, '2027-03-16')).toBe(false);
});

test("subtractBookingSeats frees the booking's seats in its own slot only", () => {
  const slots = [
    { id: 'slot-1', booked: 3 },
    { id: 'slot-2', booked: 3 },
  ];

  expect(subtractBookingSeats(slots, { slotId: 'slot-1', riders: 2 })).toEqual([
    { id: 'slot-1', booked: 1 },
    { id: 'slot-2', booked: 3 },
  ]);
});
