import { expect } from '@playwright/test';

import { callDevEndpoint } from '../../dev/emulators.js';
import { createBookableProvider } from '../support/browser/createBookableProvider.js';
import { SESSION_DATE, test } from '../support/browser/fixtures.js';
import {
  approvePayment,
  getQrCode,
  holdSlot,
  openGateway,
  searchSpot,
  selectSlot,
  signIn,
  signUp,
} from '../support/browser/userActions.js';

function saveScreenshot({ page }, name) {
  return page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

/** Returns a handle to an object whose `tapCount` increases with each pointer press in `page`. */
function startTapCounter({ page }) {
  return page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });
}

test('a new rider filters the demo data, pays the deposit for two by card and gets a QR code', async ({
  openPhone,
}) => {
  await callDevEndpoint('seedDemoData');
  const rider = await openPhone();

  await test.step('sign up', async () => {
    await signUp(rider, { role: 'rider', name: 'Mia Sommer' });
    await expect(rider.getText('Good morning, Mia')).toBeVisible();
  });

  await test.step('filter Dahab and German', async () => {
    await searchSpot(rider, 'dahab');
    await expect(rider.getControl(/Karim Mansour/)).toBeVisible();
    await rider.tapControl('Filters');
    await rider.tapControl('Deutsch', 'checkbox');
    await rider.tapControl(/^Show \d+ coaches$/);
    await expect(rider.getControl(/Karim Mansour/)).toBeHidden();
    await saveScreenshot(rider, 'results');
  });

  await test.step('choose the offer of EGP 3,000', async () => {
    await rider.tapControl(/Salma H\./);
    await rider.tapControl(/First flights.*EGP\s3,000/, 'radio');
    await saveScreenshot(rider, 'profile');
    await rider.tapControl('Choose a date');
  });

  await test.step('choose 2 riders and see the price', async () => {
    await selectSlot(rider, { date: SESSION_DATE, time: '10:00' });
    await rider.tapControl('Riders: increase');
    await expect(rider.getAmountRow('Total')).toContainText('EGP 6,000');
    await expect(rider.getAmountRow('Deposit now (20%)')).toContainText('EGP 1,200');
    await expect(rider.getAmountRow('Cash on the day (80%)')).toContainText('EGP 4,800');
    await saveScreenshot(rider, 'slot-picker');
  });

  await test.step('pay by card on the page of the gateway', async () => {
    await holdSlot(rider, 1200);
    await expect(rider.getControl(/Card/, 'radio')).toBeChecked();
    await saveScreenshot(rider, 'payment');
    const gatewayPage = await openGateway(rider, 1200);
    await expect(gatewayPage.getByRole('heading', { name: 'EGP 1,200' })).toBeVisible();
    await approvePayment(gatewayPage);
  });

  await test.step('see the ticket', async () => {
    await expect(getQrCode(rider)).toBeInViewport({ ratio: 1 });
    await expect(rider.getAmountRow('Bring in cash')).toContainText('EGP 4,800');
    await saveScreenshot(rider, 'ticket');
  });
});

test('a signed-in rider gets from Home to the page of the gateway in 7 taps, choosing the spot, day and time', async ({
  backend,
  openPhone,
}) => {
  await createBookableProvider(backend);
  const rider = await openPhone();
  await signIn(rider, await backend.createRider());
  const tapCounter = await startTapCounter(rider);

  await searchSpot(rider, 'dahab');
  await rider.tapControl(/Salma H\./);
  await rider.tapControl('Choose a date');
  await selectSlot(rider, { date: SESSION_DATE, time: '14:00' });
  await holdSlot(rider, 600);
  const gatewayPage = await openGateway(rider, 600);

  await expect(gatewayPage.getByRole('heading', { name: 'EGP 600' })).toBeVisible();
  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 7 });
});
