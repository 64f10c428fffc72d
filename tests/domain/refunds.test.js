import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';

import {
  getCancellationRefund,
  getRefundDeadlines,
  getRefundEgp,
  getRefundPercent,
} from '../../functions/domain/refunds.js';
import { buildBooking, SESSION_START } from '../support/builders.js';

describe.each([
  ['flexible', 24, 100, 0],
  ['moderate', 72, 100, 50],
  ['moderate', 24, 50, 0],
  ['strict', 168, 50, 0],
])('the %s policy, %i hours before the start,', (policy, hourCount, percentAtThreshold, percentAfterThreshold) => {
  const threshold = subHours(SESSION_START, hourCount);

  test(`refunds ${percentAtThreshold}%`, () => {
    expect(getRefundPercent({ policy, start: SESSION_START, now: threshold })).toBe(percentAtThreshold);
  });

  test(`refunds ${percentAfterThreshold}% one second later`, () => {
    expect(getRefundPercent({ policy, start: SESSION_START, now: addSeconds(threshold, 1) })).toBe(
      percentAfterThreshold,
    );
  });
});

test('the strict policy refunds only 50% however early the rider cancels', () => {
  expect(getRefundPercent({ policy: 'strict', start: SESSION_START, now: new Date('2026-04-01') })).toBe(50);
});

test('deadlines count elapsed hours across the clock change, earliest first', () => {
  expect(getRefundDeadlines({ policy: 'moderate', start: new Date('2027-04-30T09:00:00+03:00') })).toEqual([
    { refundPercent: 100, deadline: new Date('2027-04-27T08:00:00+02:00') },
    { refundPercent: 50, deadline: new Date('2027-04-29T08:00:00+02:00') },
  ]);
});

test('half of an odd deposit rounds up', () => {
  expect(getRefundEgp({ depositEgp: 601, refundPercent: 50 })).toBe(301);
});

describe('getCancellationRefund', () => {
  const oneHourBeforeStart = subHours(SESSION_START, 1);

  test('refunds 50% of the deposit to a rider 48 hours before a moderate booking', () => {
    const booking = buildBooking({ policy: 'moderate' });

    expect(getCancellationRefund({ booking, role: 'rider', now: subHours(SESSION_START, 48) })).toEqual({
      refundPercent: 50,
      refundEgp: 300,
    });
  });

  test.each([
    ['nothing when the rider cancels', 'rider', false, { refundPercent: 0, refundEgp: 0 }],
    ['100% when the provider cancels', 'pro', false, { refundPercent: 100, refundEgp: 600 }],
    ['100% when the rider of a rejected provider cancels', 'rider', true, { refundPercent: 100, refundEgp: 600 }],
  ])('one hour before a strict booking refunds %s', (_, role, isProviderRejected, expected) => {
    const booking = buildBooking({ policy: 'strict', isProviderRejected });

    expect(getCancellationRefund({ booking, role, now: oneHourBeforeStart })).toEqual(expected);
  });
});
