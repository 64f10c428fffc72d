import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../functions/domain/catalog.js';
import { SPOT_CODES } from '../../functions/domain/spots.js';
import { buildListing } from '../domain/support/listings.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { buildOffer, buildProvider, buildReview, NOW } from '../support/builders.js';

const FAILURE = { reason: 'unknown' };
const LONG_NAME = 'Internationale Kitesurfschule und Wassersportzentrum Rotes Meer Nordlagune Sinai';
const LONG_TEXT = 'Patient coaching in steady wind and shallow water. '.repeat(20).slice(0, 1000);
const LONG_PROFILE = { displayName: LONG_NAME, languages: LANGUAGES, ticked: true, ratingAvg: 4.8, ratingCount: 12345 };

const HOME = { login: 'new-rider' };
const SPOTS = { ...HOME, route: ['Spots'] };
const RESULTS = { ...HOME, route: ['Results'] };
const PROFILE = { ...HOME, route: ['ProviderProfile', { providerId: 'pro' }] };
const AWAY_PROFILE = { ...HOME, route: ['ProviderProfile', { providerId: 'away-pro' }] };
const WORST_CASE_PROFILE = {
  ...PROFILE,
  queries: {
    getProvider: buildProvider({ ...LONG_PROFILE, spots: SPOT_CODES, bio: LONG_TEXT }),
    listActiveOffers: [buildOffer({ title: LONG_NAME, priceEgp: 200_000, languages: LANGUAGES, policy: 'strict' })],
    listReviews: [buildReview({ text: LONG_TEXT, reply: 'شكرًا لك! نراك في الموسم القادم.' })],
  },
};

function pressButtons(...labelKeys) {
  return async ({ page, t }) => {
    for (const key of labelKeys)
      await page
        .getByRole('button', { name: new RegExp(`^${t(key)}`) })
        .last()
        .click();
  };
}

/** Opens the spot list's location prompt with `result` as the device's answer. */
function requestLocation(result) {
  return async ({ page, t }) => {
    await page.evaluate((stub) => {
      globalThis.bahari.services.device.location.getPosition = async () => stub;
    }, result);
    await page.getByRole('button', { name: t('search.location.allow') }).click();
  };
}

async function selectFilters({ page, t }) {
  await page.getByRole('button', { name: t('search.filters.title') }).click();
  await page.getByRole('radio', { name: t('catalog.levels.beginner') }).click();
  await page.getByRole('checkbox', { name: LANGUAGE_ENDONYMS.de }).click();
}

async function scrollToReviews({ page, t }) {
  await page.getByRole('heading', { name: t('profile.reviews.title'), exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '120px';
    heading.scrollIntoView();
  });
}

const requestNearbyLocation = requestLocation({ status: 'granted', position: { lat: 27.4, lng: 33.67 } });

captureScreen('search-home-populated', { ...HOME, isMainScreen: true });
captureScreen('search-home-next-booking', { login: 'rider' });
captureScreen('search-home-nearby', {
  ...SPOTS,
  async interact(context) {
    await requestNearbyLocation(context);
    await pressButtons('common.back')(context);
  },
});
captureScreen('search-home-loading', {
  ...HOME,
  queries: { listListings: 'pending', listSpots: 'pending' },
  interact: pressButtons('catalog.spots.dahab', 'common.back'),
});
captureScreen('search-home-empty', { ...HOME, queries: { listListings: [] } });
captureScreen('search-home-error', { ...HOME, queries: { listListings: FAILURE } });
captureScreen('search-home-offline', { ...HOME, isOffline: true });

captureScreen('search-spots-list', { ...SPOTS, isMainScreen: true });
captureScreen('search-spots-map', { ...HOME, route: ['Spots', { viewMode: 'map' }], isMainScreen: true });
captureScreen('search-spots-nearby', { ...SPOTS, interact: requestNearbyLocation });
captureScreen('search-spots-permission-denied', { ...SPOTS, interact: requestLocation({ status: 'blocked' }) });

captureScreen('search-results-populated', {
  ...RESULTS,
  isMainScreen: true,
  async interact({ page, t }) {
    await selectFilters({ page, t });
    await page.getByRole('dialog').getByRole('button').last().click();
  },
});
captureScreen('search-results-worst-case', {
  ...RESULTS,
  now: NOW,
  queries: {
    listListings: [
      buildListing({ ...LONG_PROFILE, offers: [{ priceEgp: 200_000 }, { priceEgp: 200_000, level: 'intermediate' }] }),
      buildListing({
        providerId: 'pro-2',
        displayName: 'Jonas Keller',
        awayFrom: '2027-03-08',
        awayUntil: '2027-03-21',
      }),
    ],
  },
});
captureScreen('search-results-loading', {
  ...HOME,
  queries: { listListings: 'pending' },
  interact: pressButtons('catalog.spots.dahab'),
});
captureScreen('search-results-empty', { ...RESULTS, queries: { listListings: [] } });
captureScreen('search-results-error', { ...RESULTS, queries: { listListings: FAILURE } });
captureScreen('search-results-offline', { ...RESULTS, isOffline: true });
captureScreen('search-results-sort', {
  ...RESULTS,
  interact: ({ page, t }) => page.getByRole('button', { name: t('search.results.sortOrders.rating') }).click(),
});

captureScreen('search-filters-selected', { ...RESULTS, isMainScreen: true, interact: selectFilters });
captureScreen('search-filters-dates', {
  ...RESULTS,
  interact: pressButtons('search.filters.names.dates'),
});
captureScreen('search-filters-invalid-price', {
  ...RESULTS,
  async interact({ page, t }) {
    await page.getByRole('button', { name: t('search.filters.names.price'), exact: true }).click();
    await page.getByLabel(t('search.filters.minPrice')).fill('30.5');
    await page.getByRole('button', { name: t('search.filters.show') }).click();
  },
});

captureScreen('search-profile-populated', { ...PROFILE, isMainScreen: true });
captureScreen('search-profile-reviews', { ...PROFILE, interact: scrollToReviews });
captureScreen('search-profile-away', AWAY_PROFILE);
captureScreen('search-profile-waiting', { ...AWAY_PROFILE, queries: { getWaitlistEntry: { notifiedAt: null } } });
captureScreen('search-profile-worst-case', WORST_CASE_PROFILE);
captureScreen('search-profile-worst-case-reviews', { ...WORST_CASE_PROFILE, interact: scrollToReviews });
captureScreen('search-profile-menu', { ...PROFILE, interact: pressButtons('common.more') });
captureScreen('search-profile-block', {
  ...PROFILE,
  interact: pressButtons('common.more', 'common.blocking.actions.block'),
});
captureScreen('search-profile-empty', {
  ...PROFILE,
  queries: { getProvider: buildProvider({ ticked: false }), listActiveOffers: [], listReviews: [] },
});
captureScreen('search-profile-loading', { ...PROFILE, queries: { getProvider: 'pending' } });
captureScreen('search-profile-error', { ...PROFILE, queries: { getProvider: FAILURE } });
captureScreen('search-profile-unavailable', { ...HOME, route: ['ProviderProfile', { providerId: 'pending-pro' }] });
captureScreen('search-profile-offline', { ...PROFILE, isOffline: true });
