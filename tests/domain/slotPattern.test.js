import { expandSlotPattern } from '../../functions/domain/slotPattern.js';
import { buildProvider, NOW } from '../support/builders.js';

function expandPattern({ provider = buildProvider(), now = NOW, ...overrides }) {
  const pattern = {
    fromDate: '2027-03-15',
    toDate: '2027-03-21',
    isoWeekdays: [1, 2, 3, 4, 5, 6, 7],
    startTimes: ['10:00'],
    ...overrides,
  };
  return expandSlotPattern({ pattern, provider, now });
}

test('each chosen weekday gets each start time, including the first and last date', () => {
  expect(expandPattern({ isoWeekdays: [1, 7], startTimes: ['09:00', '13:30'] })).toEqual({
    occurrences: [
      { date: '2027-03-15', time: '09:00' },
      { date: '2027-03-15', time: '13:30' },
      { date: '2027-03-21', time: '09:00' },
      { date: '2027-03-21', time: '13:30' },
    ],
    pastCount: 0,
    awayCount: 0,
  });
});

test('a repeated start time gives one occurrence', () => {
  expect(expandPattern({ isoWeekdays: [1], startTimes: ['10:00', '10:00'] }).occurrences).toHaveLength(1);
});

test('a range without any chosen weekday gives no occurrence', () => {
  expect(expandPattern({ toDate: '2027-03-16', isoWeekdays: [5] }).occurrences).toEqual([]);
});

test('three start times on the 185 days around both clock changes give 555 occurrences', () => {
  const pattern = { fromDate: '2027-04-29', toDate: '2027-10-30', startTimes: ['09:00', '12:00', '15:00'] };

  expect(expandPattern(pattern).occurrences).toHaveLength(555);
});

test.each([
  ['2027-03-16T09:59:59+02:00', 1, '2027-03-16'],
  ['2027-03-16T10:00:00+02:00', 2, '2027-03-17'],
])('at %s, %i starts are past and the first occurrence is on %s', (isoInstant, expectedCount, expectedDate) => {
  const { occurrences, pastCount } = expandPattern({ now: new Date(isoInstant) });

  expect([pastCount, occurrences[0].date]).toEqual([expectedCount, expectedDate]);
});

describe('with an away period from 15 to 20 March', () => {
  const provider = buildProvider({ awayFrom: '2027-03-15', awayUntil: '2027-03-20' });

  test('the away dates are skipped and counted', () => {
    expect(expandPattern({ provider })).toEqual({
      occurrences: [{ date: '2027-03-21', time: '10:00' }],
      pastCount: 0,
      awayCount: 6,
    });
  });

  test('a start that is both past and away is counted once', () => {
    const now = new Date('2027-03-16T12:00:00+02:00');

    expect(expandPattern({ provider, now })).toMatchObject({ pastCount: 2, awayCount: 4 });
  });
});
