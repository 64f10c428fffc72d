import '../../../dev/functions/disableMetadataDetection.js';

import { test as baseTest, expect } from '@playwright/test';

import { callDevEndpoint } from '../../../dev/emulators.js';
import { clearEmulators } from '../../../dev/seed/clearEmulators.js';
import { addDaysToDate, getCoastDate, getCoastInstant, getMonth } from '../../../functions/domain/coastTime.js';
import { writeSpots } from '../../../functions/listings/writeSpots.js';
import { createEmulatorBackend } from '../emulators/createEmulatorBackend.js';
import { createPhone } from './createPhone.js';
import { openPreview } from './preview.js';

// The security rules compare deadlines with the real time, so the fixed clock must be in a future month.
const TEST_MONTH = getMonth(addDaysToDate(getCoastDate(new Date()), 31));

/** Every test starts at 07:00 Cairo time on TODAY. All three dates are on one calendar page. */
export const TODAY = `${TEST_MONTH}-10`;
export const SESSION_DATE = `${TEST_MONTH}-20`;
export const DATE_AFTER_SESSION = `${TEST_MONTH}-21`;

export const test = baseTest.extend({
  /** The emulators, holding only the spots. */
  backend: async ({ clock }, provideFixture) => {
    const backend = createEmulatorBackend();
    await clearEmulators(backend);
    await writeSpots(backend);
    await provideFixture({ ...backend, clock });
    await backend.close();
  },

  /** The fixed time of the server and of `phones`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  clock: async ({}, provideFixture) => {
    const clock = {
      phones: [],
      async setNow(now) {
        clock.now = now;
        await callDevEndpoint('setClock', { now });
        await Promise.all(clock.phones.map((phone) => phone.setClock(now)));
      },
    };
    await clock.setNow(getCoastInstant(TODAY, '07:00'));
    await provideFixture(clock);
    await callDevEndpoint('setClock', { now: null });
  },

  /** `openPhone(locale)` starts the app with empty storage. A console error on any phone fails the test. */
  openPhone: async ({ browser, clock }, provideFixture) => {
    const consoleErrorLists = [];

    await provideFixture(async (locale = 'en') => {
      const context = await browser.newContext({ locale });
      const phone = createPhone(await context.newPage(), locale);
      clock.phones.push(phone);
      consoleErrorLists.push(await openPreview(phone.page));
      await phone.setClock(clock.now);
      return phone;
    });

    const consoleErrors = consoleErrorLists.flat();
    await Promise.all(clock.phones.map(({ page }) => page.context().close()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});
