import { buildListing, buildOpenDates, runSearch } from './support/listings.js';

const listings = [
  buildListing({ providerId: 'noOffer', ratingAvg: 5, offers: [] }),
  buildListing({ providerId: 'noSlot', ratingAvg: 4.5, offers: [{ priceEgp: 900, openDates: {} }] }),
  buildListing({ providerId: 'earliest', ratingAvg: 4, offers: [{ openDates: buildOpenDates('2027-03-11') }] }),
  buildListing({ providerId: 'bestRated', ratingAvg: 4.9, offers: [{ priceEgp: 10_000 }] }),
];

function listProviderIds({ results }) {
  return results.map(({ listing }) => listing.providerId);
}

test.each([
  ['rating', ['bestRated', 'noSlot', 'earliest', 'noOffer']],
  ['price', ['noSlot', 'earliest', 'bestRated', 'noOffer']],
  ['soonest', ['earliest', 'bestRated', 'noSlot', 'noOffer']],
])('sorting by %s gives %j', (sortOrder, expected) => {
  expect(listProviderIds(runSearch(listings, { sortOrder }))).toEqual(expected);
});

test.each(['rating', 'price', 'soonest'])('sorting by %s breaks ties by rating, then by review count', (sortOrder) => {
  const tiedListings = [
    buildListing({ providerId: 'third', ratingAvg: 4, ratingCount: 90 }),
    buildListing({ providerId: 'second', ratingAvg: 5, ratingCount: 1 }),
    buildListing({ providerId: 'first', ratingAvg: 5, ratingCount: 30 }),
  ];

  expect(listProviderIds(runSearch(tiedListings, { sortOrder }))).toEqual(['first', 'second', 'third']);
});
