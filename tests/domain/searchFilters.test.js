import { buildListing, buildOpenDates, runSearch } from './support/listings.js';

const SESSION_DATE = { fromDate: '2027-03-16', toDate: '2027-03-16' };

function getVisibility(listing, options) {
  const { results, awayResults } = runSearch([listing], options);
  if (awayResults.length > 0) return 'away';
  return results.length > 0 ? 'listed' : 'hidden';
}

describe('an instructor with a German and English beginner offer at EGP 3,000, and 2 of 4 seats on 16 March', () => {
  test.each([
    ['listed', {}],
    ['listed', { languages: ['de'] }],
    ['listed', { languages: ['ru', 'de'] }],
    ['hidden', { languages: ['ru'] }],
    ['listed', { level: 'beginner' }],
    ['hidden', { level: 'advanced' }],
    ['listed', { minPriceEgp: 3000, maxPriceEgp: 3000 }],
    ['hidden', { minPriceEgp: 3001 }],
    ['hidden', { maxPriceEgp: 2999 }],
    ['listed', { providerTypes: ['school', 'instructor'] }],
    ['hidden', { providerTypes: ['school'] }],
    ['listed', { riders: 4 }],
    ['hidden', { riders: 5 }],
    ['listed', { ...SESSION_DATE, riders: 2 }],
    ['hidden', { ...SESSION_DATE, riders: 3 }],
    ['hidden', { fromDate: '2027-03-11', toDate: '2027-03-15' }],
    ['hidden', { fromDate: '2027-03-17', toDate: '2027-03-20' }],
  ])('is %s for the filters %j', (expected, filters) => {
    expect(getVisibility(buildListing(), filters)).toBe(expected);
  });

  test('is hidden for a profile language that no offer is taught in', () => {
    expect(getVisibility(buildListing({ languages: ['ar'] }), { languages: ['ar'] })).toBe('hidden');
  });

  test.each([
    ['listed', '2027-03-16T13:59:59+02:00'],
    ['hidden', '2027-03-16T14:00:00+02:00'],
    ['hidden', '2027-03-17T00:30:00+02:00'],
  ])('with a last start at 14:00 is %s for that date at %s', (expected, isoInstant) => {
    expect(getVisibility(buildListing(), { ...SESSION_DATE, now: new Date(isoInstant) })).toBe(expected);
  });
});

describe('a provider with several offers', () => {
  const listing = buildListing({
    offers: [
      { level: 'beginner', languages: ['de'], priceEgp: 2400, openDates: buildOpenDates('2027-03-20', '2027-03-12') },
      { level: 'advanced', languages: ['en'], priceEgp: 5000 },
      { level: 'advanced', languages: ['en'], priceEgp: 4000 },
    ],
  });

  test.each([
    { level: 'advanced', languages: ['de'] },
    { level: 'advanced', maxPriceEgp: 3000 },
    { level: 'beginner', ...SESSION_DATE },
  ])('is hidden when no single offer satisfies all of %j', (filters) => {
    expect(getVisibility(listing, filters)).toBe('hidden');
  });

  test.each([
    [2400, {}],
    [4000, { level: 'advanced' }],
    [4000, SESSION_DATE],
  ])('shows EGP %i as the lowest price for the filters %j', (expected, filters) => {
    expect(runSearch([listing], filters).results[0].lowestPriceEgp).toBe(expected);
  });

  test('shows the earliest open date', () => {
    expect(runSearch([listing]).results[0].nextOpenDate).toBe('2027-03-12');
  });

  test('shows each level once', () => {
    expect(runSearch([listing]).results[0].levels).toEqual(['beginner', 'advanced']);
  });
});

test.each([
  ['listed', {}],
  ['hidden', SESSION_DATE],
])('a provider with no open slot is %s for the filters %j', (expected, filters) => {
  expect(getVisibility(buildListing({ offers: [{ openDates: {} }] }), filters)).toBe(expected);
});

test.each([
  ['listed', {}],
  ['listed', { languages: ['ar'], providerTypes: ['instructor'] }],
  ['hidden', { languages: ['ru'] }],
  ['hidden', { providerTypes: ['school'] }],
  ['hidden', { level: 'beginner' }],
  ['hidden', { minPriceEgp: 50 }],
  ['hidden', { maxPriceEgp: 9000 }],
  ['hidden', SESSION_DATE],
])('a provider with no offer at the spot is %s for the filters %j', (expected, filters) => {
  expect(getVisibility(buildListing({ languages: ['ar'], offers: [] }), filters)).toBe(expected);
});

describe('on 10 March, a provider with a slot on 16 March', () => {
  test.each([
    ['2027-03-08', '2027-03-10', 'away', {}],
    ['2027-03-08', '2027-03-09', 'listed', {}],
    ['2027-03-08', '2027-03-15', 'listed', SESSION_DATE],
    ['2027-03-16', '2027-03-20', 'listed', {}],
    ['2027-03-16', '2027-03-20', 'away', SESSION_DATE],
    ['2027-03-17', '2027-03-20', 'listed', { fromDate: '2027-03-16', toDate: '2027-03-18' }],
    ['2027-03-08', '2027-03-20', 'hidden', { languages: ['ru'] }],
  ])('and an away period from %s to %s is %s for the filters %j', (awayFrom, awayUntil, expected, filters) => {
    expect(getVisibility(buildListing({ awayFrom, awayUntil }), filters)).toBe(expected);
  });
});

test('an away provider is not among the results', () => {
  expect(runSearch([buildListing({ awayFrom: '2027-03-08', awayUntil: '2027-03-20' })]).results).toEqual([]);
});
