import { expect } from '@playwright/test';

import { createBookableProvider } from '../support/browser/createBookableProvider.js';
import { SESSION_DATE, test } from '../support/browser/fixtures.js';
import {
  approvePayment,
  getQrCode,
  holdSlot,
  openGateway,
  searchSpot,
  selectSlot,
  signUp,
} from '../support/browser/userActions.js';

// All user content is in the locale's script, so that any Latin word on screen comes from the interface.
const USER_CONTENT = {
  ar: { riderName: 'ليلى منصور', providerName: 'سلمى حسن', title: 'الدرس الأول', text: 'على الشاطئ الشمالي' },
  ru: { riderName: 'Анна Орлова', providerName: 'Дмитрий Волков', title: 'Первый урок', text: 'На северном пляже' },
};

const BRAND_NAMES = ['Apple', 'Bahari', 'Google'];

/** Runs in the page. Returns its rendered text and its accessibility labels. */
function readInterfaceText() {
  const labels = [...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel);
  return [document.body.innerText, ...labels].join('\n');
}

/** Detects English text and raw keys alike. Abbreviations and codes (EGP, IKO, K7M 4QX) have no lowercase letter. */
async function expectNoLatinWords({ page }, loadedElement) {
  await expect(loadedElement).toBeVisible();
  const latinWords = (await page.evaluate(readInterfaceText)).match(/[A-Z]*[a-z][A-Za-z]*/g) ?? [];
  expect.soft(latinWords.filter((word) => !BRAND_NAMES.includes(word))).toEqual([]);
}

for (const [locale, { riderName, providerName, title, text }] of Object.entries(USER_CONTENT)) {
  test(`the booking flow in locale "${locale}" shows no English and no raw key`, async ({ backend, openPhone }) => {
    await createBookableProvider(backend, {
      provider: { displayName: providerName, bio: text },
      offer: { title, description: text, meetingPoint: { lat: 28.478, lng: 34.508, note: text } },
    });
    const rider = await openPhone(locale);
    const { t } = rider;
    await expectNoLatinWords(rider, rider.getControl(t('auth.welcome.signUp')));

    await signUp(rider, { role: 'rider', name: riderName });
    await expectNoLatinWords(rider, rider.getText(t('search.results.noListings')));

    await searchSpot(rider, 'dahab');
    await expectNoLatinWords(rider, rider.getText(providerName));

    await rider.tapControl(new RegExp(providerName));
    await expectNoLatinWords(rider, rider.getText(title));

    await rider.tapControl(t('profile.chooseDate'));
    await selectSlot(rider, { date: SESSION_DATE, time: '10:00' });
    await expectNoLatinWords(rider, rider.getText(t('components.price.total')));

    await holdSlot(rider, 600);
    await expectNoLatinWords(rider, rider.getText(t('payment.payWith')));

    const gatewayPage = await openGateway(rider, 600);
    await expectNoLatinWords(rider, rider.getText(t('payment.waiting.card.title')));

    await approvePayment(gatewayPage);
    await expectNoLatinWords(rider, getQrCode(rider));
  });
}
