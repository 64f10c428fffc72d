import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { test } from '@playwright/test';

import { callDevEndpoint } from '../../dev/emulators.js';
import { OUTPUT_DIRECTORY, SEED_PATH } from '../support/browser/captureScreen.js';

test('create the demo data', async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  writeFileSync(SEED_PATH, JSON.stringify(await callDevEndpoint('seedDemoData')));
});
