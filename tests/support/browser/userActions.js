// Sequences of taps that several tests share. `phone` comes from the `openPhone` fixture and may have any locale.
import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../../../dev/seed/testLogins.js';

function waitForTabs(phone) {
  return expect(phone.getControl(phone.t('common.tabs.account'), 'tab')).toBeVisible();
}

export async function signUp(phone, { role, name }) {
  const { t } = phone;
  await phone.tapControl(t('auth.welcome.signUp'));
  await phone.tapControl(new RegExp(t(`auth.roles.${role}`)), 'radio');
  await phone.fillField(t('auth.name'), name);
  await phone.fillField(t('auth.email'), `signed-up-${role}@bahari.test`);
  await phone.fillField(t('auth.password'), TEST_PASSWORD);
  await phone.tapControl(t('auth.signUp.submit'));
  await waitForTabs(phone);
}

export async function signIn(phone, { email, password }) {
  const { t } = phone;
  await phone.tapControl(t('common.signIn'));
  await phone.fillField(t('auth.email'), email);
  await phone.fillField(t('auth.password'), password);
  await phone.tapControl(t('common.signIn'));
  await waitForTabs(phone);
}

/** Opens the results of `spotCode` from Home. */
export function searchSpot(phone, spotCode) {
  return phone.tapControl(new RegExp(`^${phone.t(`catalog.spots.${spotCode}`)}`));
}

export async function selectSlot(phone, { date, time }) {
  await phone.tapControl(phone.formatLongDate(date));
  await phone.tapControl(new RegExp(time), 'radio');
}

export function holdSlot(phone, depositEgp) {
  return phone.tapControl(phone.t('payment.payDeposit', { amount: phone.formatMoney(depositEgp) }));
}

/** Submits the payment screen, on which card is preselected, and returns the gateway's page. */
export async function openGateway(phone, depositEgp) {
  const [gatewayPage] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.tapControl(phone.t('payment.pay', { amount: phone.formatMoney(depositEgp) })),
  ]);
  return gatewayPage;
}

export function approvePayment(gatewayPage) {
  return gatewayPage.getByRole('button', { name: 'Approve payment' }).click();
}

export function getQrCode(phone) {
  return phone.getControl(phone.t('bookings.detail.qrCode'), 'img');
}

/** Goes from the search results to the ticket, for one rider and the provider's first offer. */
export async function bookSession(phone, { providerName, date, time, depositEgp }) {
  await phone.tapControl(new RegExp(providerName));
  await phone.tapControl(phone.t('profile.chooseDate'));
  await selectSlot(phone, { date, time });
  await holdSlot(phone, depositEgp);
  await approvePayment(await openGateway(phone, depositEgp));
  await expect(getQrCode(phone)).toBeVisible();
}
