import { LANGUAGES } from '../../functions/domain/catalog.js';
import {
  AWAY_CONFLICT,
  AWAY_PROVIDER,
  BOOKED_SLOT,
  buildActiveOffers,
  MORNING,
  NO_OFFERS,
  SUPPLY_QUERIES,
} from '../screens/calendar/fixtures.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { buildBooking, buildOffer, buildProvider } from '../support/builders.js';

const FAILURE = { reason: 'unknown' };
const LARGEST_OFFER = buildOffer({
  title: 'Internationale Kitesurfschule und Wassersportstation am Nordstrand von Safaga 24',
  spotCode: 'marsa-alam-el-naaba',
  languages: LANGUAGES,
  durationMin: 585,
  priceEgp: 200_000,
  maxRiders: 20,
});

/** Captures a screen over the fixtures, after running each of `steps` with the `interact` context. */
function captureFixture(name, route, { queries, steps = [], ...screen } = {}) {
  captureScreen(`calendar-${name}`, {
    login: 'pro',
    route,
    now: MORNING,
    queries: { ...SUPPLY_QUERIES, getProvider: AWAY_PROVIDER, ...queries },
    async interact(context) {
      for (const runStep of steps) await runStep(context);
    },
    ...screen,
  });
}

const clickName =
  (name) =>
  ({ page }) =>
    page.getByRole('button', { name }).last().click();
const clickKey = (key, params) => (context) => clickName(context.t(key, params))(context);
const fillField =
  (key, text) =>
  ({ page, t }) =>
    page.getByRole('textbox', { name: t(key) }).fill(text);
const scrollToHeading =
  (key) =>
  ({ page, t }) =>
    page.getByRole('heading', { name: t(key), exact: true }).evaluate((heading) => heading.scrollIntoView());
const addStartTime = (time) => [
  clickKey('calendar.add.addTime'),
  fillField('calendar.add.startTime', time),
  clickKey('common.done'),
];

for (const [screenName, route] of Object.entries({
  offers: ['Offers'],
  editor: ['OfferEditor'],
  month: ['Calendar'],
})) {
  captureFixture(`${screenName}-populated`, route, { isMainScreen: true });
  captureFixture(`${screenName}-loading`, route, { queries: { listActiveOffers: 'pending' } });
  captureFixture(`${screenName}-error`, route, { queries: { listActiveOffers: FAILURE } });
  captureFixture(`${screenName}-offline`, route, { isOffline: true });
}

const captureOffers = (state, screen) => captureFixture(`offers-${state}`, ['Offers'], screen);
const openOfferMenu = clickKey('offers.menuLabel', { title: 'First flights' });
captureOffers('empty', { queries: NO_OFFERS });
captureOffers('worst-case', {
  queries: { listActiveOffers: [LARGEST_OFFER], getProvider: buildProvider({ verificationStatus: 'pending' }) },
});
captureOffers('menu', { steps: [openOfferMenu] });
captureOffers('deactivate', { steps: [openOfferMenu, clickKey('offers.actions.deactivate')] });

const captureNewOffer = (state, screen) => captureFixture(`editor-${state}`, ['OfferEditor'], screen);
const captureSavedOffer = (state, screen) =>
  captureFixture(`editor-${state}`, ['OfferEditor', { offerId: 'offer-1' }], screen);
const scrollToSpot = scrollToHeading('offers.editor.spotAndDuration');
captureNewOffer('invalid', { steps: [clickKey('offers.editor.create')] });
captureNewOffer('spot-limit', { queries: { listActiveOffers: buildActiveOffers(30) }, steps: [scrollToSpot] });
captureNewOffer('location-denied', {
  steps: [clickKey('offers.meetingPoint.useLocation'), scrollToHeading('offers.fields.meetingPoint')],
});
captureSavedOffer('worst-case', { queries: { getOffer: LARGEST_OFFER } });
captureSavedOffer('price', { steps: [scrollToHeading('offers.editor.price')] });
captureSavedOffer('meeting-point', { steps: [scrollToSpot] });

captureScreen('calendar-month-seeded', { login: 'pro', route: ['Calendar'] });
captureScreen('calendar-month-away', { login: 'away-pro', route: ['Calendar'] });
captureScreen('calendar-month-unverified', { login: 'new-pro', route: ['Calendar'] });
captureScreen('calendar-month-pending', { login: 'pending-pro', route: ['Calendar'] });

const captureCalendar = (name, screen) => captureFixture(name, ['Calendar'], screen);
captureCalendar('month-empty', { queries: { listSlots: [] } });
captureCalendar('month-slots-error', { queries: { listSlots: FAILURE } });
captureCalendar('month-no-offer', { queries: { ...NO_OFFERS, findAnySlot: [] } });
captureCalendar('month-rejected', { queries: { getProvider: buildProvider({ verificationStatus: 'rejected' }) } });
captureCalendar('month-worst-case', {
  queries: {
    listActiveOffers: [LARGEST_OFFER],
    listSlots: [{ ...BOOKED_SLOT, capacity: 20, booked: 20 }],
    listSeatOccupyingBookings: [buildBooking({ riderName: 'Maximiliane-Alexandrina von Hohenzollern', riders: 20 })],
  },
});

const openAddSheet = clickKey('calendar.add.title');
captureCalendar('add-single', { steps: [openAddSheet] });
captureCalendar('add-dates', { steps: [openAddSheet, clickName(/\b16\b/)] });
captureCalendar('add-pattern', {
  isMainScreen: true,
  steps: [
    openAddSheet,
    clickName(/\b16\b/),
    clickName(/\b18\b/),
    clickName(/\b31\b/),
    ...addStartTime('10:00'),
    ...addStartTime('13:00'),
  ],
});
captureCalendar('slot-capacity', { steps: [clickName(/10:00–12:00/)] });
captureCalendar('slot-remove', { steps: [clickName(/13:00–15:00/), clickKey('calendar.slot.remove')] });
captureCalendar('slot-closed', { steps: [clickName(/17 March/), clickName(/10:00–12:00/)] });
captureCalendar('remove-range', { steps: [clickKey('calendar.remove.title')] });

const openAwaySheet = clickKey('calendar.away.title');
captureCalendar('away-new', { queries: { getProvider: buildProvider() }, steps: [openAwaySheet] });
captureCalendar('away-saved', { steps: [openAwaySheet] });
captureCalendar('away-conflict', {
  functions: { setAwayPeriod: AWAY_CONFLICT },
  steps: [openAwaySheet, clickKey('calendar.away.save')],
});
captureCalendar('away-end', { steps: [openAwaySheet, clickKey('calendar.away.end')] });
