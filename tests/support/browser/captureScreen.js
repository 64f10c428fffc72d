import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/seed/testLogins.js';
import { findScreenDefects } from './findScreenDefects.js';
import { loadTranslator } from './loadTranslator.js';
import { navigateTo, openPreview, reportOffline, signIn, stubApi } from './preview.js';

export const OUTPUT_DIRECTORY = 'screenshots';
export const SEED_PATH = `${OUTPUT_DIRECTORY}/seed.json`;

const TRANSITION_MS = 500;

const MAIN_SCREEN_VARIANTS = {
  dark: { colorScheme: 'dark' },
  ar: { locale: 'ar' },
  'de-small': { locale: 'de', viewport: { width: 320, height: 568 } },
};

async function waitUntilLoaded(page, { queries = {} }, t) {
  await page.waitForTimeout(TRANSITION_MS);
  if (Object.values(queries).includes('pending')) return;
  await expect(page.getByRole('progressbar', { name: t('components.loading'), exact: true })).toHaveCount(0);
}

async function openScreen(page, screen, t) {
  const seed = JSON.parse(readFileSync(SEED_PATH));
  await stubApi(page, screen);
  if (screen.now) await page.clock.setFixedTime(screen.now);
  await screen.setUp?.({ page });
  if (screen.login) {
    await signIn(page, { email: TEST_LOGINS.find(({ uid }) => uid === screen.login).email, password: TEST_PASSWORD });
  }
  if (screen.route) await navigateTo(page, typeof screen.route === 'function' ? screen.route(seed) : screen.route);
  await waitUntilLoaded(page, screen, t);

  if (screen.isOffline) await reportOffline(page);
  await screen.interact?.({ page, t, seed });
  await waitUntilLoaded(page, screen, t);
}

function defineCapture(fileName, screen, browserOptions) {
  test.describe(() => {
    test.use({ locale: 'en', ...browserOptions });

    test(`${fileName} has no overflow, unlabelled control or console error`, async ({ page, locale }) => {
      const consoleErrors = await openPreview(page);
      try {
        await openScreen(page, screen, loadTranslator(locale));
      } finally {
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
      }
      expect([...consoleErrors, ...(await page.evaluate(findScreenDefects))]).toEqual([]);
    });
  });
}

/**
 * Saves one state of a screen as `screenshots/<name>.png` and checks it for defects. All of `screen` is optional:
 * - `login`: the uid of a test login.
 * - `route`: `[name, params]`, or a function of the seed's result that returns it.
 * - `queries`, `functions`: see `stubApi`. A capture must not change the demo data, which all captures share.
 * - `now`: the app's time, for stubbed data. `isOffline`: goes offline once loaded.
 * - `setUp({ page })` runs before sign-in, and `interact({ page, t, seed })` once the screen has loaded.
 * - `isMainScreen`: also captures it in dark, in Arabic, and in German at 320x568.
 */
export function captureScreen(name, screen = {}) {
  defineCapture(name, screen, {});
  if (!screen.isMainScreen) return;
  for (const [variant, options] of Object.entries(MAIN_SCREEN_VARIANTS))
    defineCapture(`${name}.${variant}`, screen, options);
}
