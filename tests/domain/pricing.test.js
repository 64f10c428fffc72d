import { getPriceSplit, getRescheduledPrice } from '../../functions/domain/pricing.js';
import { buildBooking, buildOffer } from '../support/builders.js';

test.each([
  [3000, 2, 6000, 1200, 4800],
  [50, 1, 50, 10, 40],
  [3002, 1, 3002, 600, 2402],
  [3003, 1, 3003, 601, 2402],
  [200_000, 20, 4_000_000, 800_000, 3_200_000],
])(
  'EGP %i for %i riders totals %i, with a deposit of %i and %i in cash',
  (priceEgp, riders, totalEgp, depositEgp, cashDueEgp) => {
    expect(getPriceSplit({ priceEgp, riders })).toEqual({ totalEgp, depositEgp, cashDueEgp });
  },
);

test('the deposit is rounded on the total, not per rider', () => {
  expect(getPriceSplit({ priceEgp: 3002, riders: 2 }).depositEgp).toBe(1201);
});

describe('getRescheduledPrice', () => {
  const booking = buildBooking({ priceEgp: 3000, riders: 2 });

  test('keeps the booked price within the same offer, although its price has changed', () => {
    const price = getRescheduledPrice({ booking, offer: buildOffer({ priceEgp: 5000 }) });

    expect(price).toEqual({ priceEgp: 3000, totalEgp: 6000, depositEgp: 1200, cashDueEgp: 4800 });
  });

  test.each([
    [4000, 8000, 6800],
    [2000, 4000, 2800],
    [600, 1200, 0],
    [599, 1198, -2],
  ])('keeps the deposit for another offer at EGP %i: total %i, cash due %i', (priceEgp, totalEgp, cashDueEgp) => {
    const price = getRescheduledPrice({ booking, offer: buildOffer({ id: 'offer-2', priceEgp }) });

    expect(price).toEqual({ priceEgp, totalEgp, depositEgp: 1200, cashDueEgp });
  });
});
