import { addSeconds } from 'date-fns/addSeconds';

import {
  buildHold,
  buildPayment,
  buildSlotAt,
  buildSupplyQueries,
  DEFAULT_SLOTS,
} from '../screens/checkout/fixtures.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { buildBooking, buildOffer, buildProvider, NOW } from '../support/builders.js';

const LONG_NAME = 'Internationale Kitesurfschule und Wassersportstation am Nordstrand von Safaga 24';
const SEEDED_OFFER_ROUTE = ['SlotPicker', { providerId: 'pro', offerId: 'first-flights', riders: 2 }];

const pressLastButton = ({ page }) => page.getByRole('button').last().click();

function captureSlotPicker(state, queries, screen) {
  captureScreen(`checkout-slots-${state}`, {
    login: 'new-rider',
    now: NOW,
    route: ['SlotPicker', { providerId: 'pro-1', offerId: 'offer-1', riders: 2 }],
    queries: { ...buildSupplyQueries(), ...queries },
    ...screen,
  });
}

captureScreen('checkout-slots-populated', { login: 'new-rider', route: SEEDED_OFFER_ROUTE, isMainScreen: true });
captureSlotPicker('loading', { getOffer: 'pending' });
captureSlotPicker('empty', buildSupplyQueries({ slots: [] }));
captureSlotPicker('error', { getOffer: { reason: 'unknown' } });
captureSlotPicker('unavailable', { getOffer: { reason: 'not_allowed' } });
captureSlotPicker('offline', {}, { isOffline: true });
captureSlotPicker('unpaid-hold', { listCurrentBookings: [buildHold()] });
captureSlotPicker(
  'away',
  buildSupplyQueries({ provider: buildProvider({ awayFrom: '2027-03-09', awayUntil: '2027-03-16' }) }),
);
captureSlotPicker('fewer-places', {}, { interact: ({ page }) => page.getByRole('radio', { name: '13:00' }).click() });
captureSlotPicker(
  'price-changed',
  {},
  { functions: { createHold: { reason: 'price_changed' } }, interact: pressLastButton },
);
captureSlotPicker(
  'worst-case',
  buildSupplyQueries({
    provider: buildProvider({ displayName: LONG_NAME }),
    offers: [buildOffer({ title: LONG_NAME, priceEgp: 200_000, policy: 'strict' })],
  }),
);

function capturePayment(state, { booking, payments = [], ...screen } = {}) {
  captureScreen(`checkout-payment-${state}`, {
    login: 'new-rider',
    now: addSeconds(NOW, 18),
    route: ['Payment', { bookingId: 'booking-1' }],
    queries: { getBooking: buildHold(booking), listPayments: payments },
    functions: { confirmPayment: 'pending' },
    ...screen,
  });
}

const selectWallet = ({ page, t }) => page.getByRole('radio', { name: t('payment.methods.wallet.title') }).click();

capturePayment('card', { isMainScreen: true });
capturePayment('wallet-invalid', {
  async interact({ page, t }) {
    await selectWallet({ page, t });
    await page.getByLabel(t('payment.walletPhone')).fill('010 12');
    await pressLastButton({ page });
  },
});
capturePayment('card-waiting', { payments: [buildPayment()] });
capturePayment('wallet-waiting', { payments: [buildPayment({ method: 'wallet' })] });
capturePayment('declined', { payments: [buildPayment({ status: 'failed' })] });
capturePayment('offline', { isOffline: true });
capturePayment('leaving', { interact: ({ page, t }) => page.getByRole('button', { name: t('common.back') }).click() });
capturePayment('expired', { booking: { status: 'expired' } });
capturePayment('refunded', { booking: { status: 'expired', refundEgp: 1200, refundStatus: 'issued' } });
capturePayment('success', { booking: { status: 'confirmed' } });

const OTHER_OFFERS = [
  buildOffer({ id: 'offer-2', title: 'Water starts', priceEgp: 3600 }),
  buildOffer({ id: 'offer-3', title: 'Beach theory', priceEgp: 400 }),
];

function captureReschedule(state, screen) {
  const slots = [...DEFAULT_SLOTS, ...OTHER_OFFERS.map((offer) => buildSlotAt('2027-03-19', '11:00', { offer }))];
  captureScreen(`checkout-move-${state}`, {
    login: 'new-rider',
    now: NOW,
    route: ['Reschedule', { bookingId: 'booking-1' }],
    ...screen,
    queries: {
      ...buildSupplyQueries({ offers: [buildOffer(), ...OTHER_OFFERS], slots }),
      getBooking: buildBooking({ riders: 2 }),
      ...screen.queries,
    },
  });
}

const openOffers = ({ page }) => page.getByText('First flights').click();

async function selectOffer(page, title) {
  await openOffers({ page });
  await page.getByText(title).click();
}

captureReschedule('populated', { isMainScreen: true });
captureReschedule('offers', { interact: openOffers });
captureReschedule('more-cash', { interact: ({ page }) => selectOffer(page, 'Water starts') });
captureReschedule('below-deposit', { interact: ({ page }) => selectOffer(page, 'Beach theory') });
captureReschedule('unavailable', { queries: { getProvider: { reason: 'not_allowed' } } });
