import { expect } from '@playwright/test';

import { getCoastInstant } from '../../functions/domain/coastTime.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { SESSION_DATE, test } from '../support/browser/fixtures.js';
import { signIn } from '../support/browser/userActions.js';

async function sendMessage(phone, text) {
  await phone.fillField('Write a message', text);
  await phone.tapControl('Send');
}

test('a rider and a professional receive the messages of each other without reloading', async ({
  backend,
  openPhone,
}) => {
  const accounts = { rider: await backend.createRider(), provider: await backend.createProvider() };
  await createConfirmedBooking(backend, { ...accounts, slot: { start: getCoastInstant(SESSION_DATE, '10:00') } });
  const [rider, pro] = await Promise.all([openPhone(), openPhone()]);
  await Promise.all([signIn(rider, accounts.rider), signIn(pro, accounts.provider)]);

  await test.step('the rider sends the first message', async () => {
    await rider.tapControl('Chats', 'tab');
    await rider.tapControl(/^Salma H\..*No messages yet/);
    await sendMessage(rider, 'Do I need a wetsuit?');
    await expect(rider.page.getByLabel(/^You, \d\d:\d\d: Do I need a wetsuit\?$/)).toBeInViewport();
  });

  await test.step('the professional follows the unread badge to it', async () => {
    await pro.tapControl('Chats, unread: 1', 'tab');
    await pro.tapControl(/^Lena Vogel, 1 unread message/);
    await expect(pro.page.getByLabel(/^Lena.*\d\d:\d\d: Do I need a wetsuit\?$/)).toBeInViewport();
  });

  await test.step('further messages appear in both open chats', async () => {
    await sendMessage(pro, 'No, I have one for you.');
    await expect(rider.page.getByLabel(/^Salma.*\d\d:\d\d: No, I have one for you\.$/)).toBeInViewport();
    await sendMessage(rider, 'شكراً 🪁');
    await expect(pro.page.getByLabel(/^Lena.*\d\d:\d\d: شكراً 🪁$/)).toBeInViewport();
  });

  await test.step('a message that arrived in the open chat is not counted as unread', async () => {
    await pro.tapControl('Back');
    await expect(pro.getControl(/^Lena Vogel/)).toContainText('شكراً 🪁');
    await expect(pro.getControl(/^Chats/, 'tab')).toHaveAccessibleName('Chats');
  });
});
