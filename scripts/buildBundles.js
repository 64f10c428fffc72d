// Exports the production entry for iOS and Android into dist/, and fails if a bundle must not be released.
import { execSync } from 'node:child_process';

import { BUDGET_BYTES, findViolations } from './bundles/findViolations.js';
import { readBundle } from './bundles/readBundle.js';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function exportBundles() {
  const platformFlags = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  execSync(`npx expo export ${platformFlags} --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}

function checkBundle(platform) {
  const bundle = readBundle(OUTPUT_DIRECTORY, platform);
  for (const [part, budget] of Object.entries(BUDGET_BYTES)) {
    console.log(`${platform} ${part}: ${formatMegabytes(bundle.byteCounts[part])} (budget ${formatMegabytes(budget)})`);
  }
  for (const violation of findViolations(bundle)) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
