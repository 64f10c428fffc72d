const { execFileSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const PREVIEW_URL = 'http://localhost:8081';

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
    },
  },
  webServer: {
    command: 'expo start dev/app --localhost',
    env: { EXPO_OFFLINE: '1', CI: '1' },
    // Requesting the bundle makes Metro compile it before the first test starts.
    url: `${PREVIEW_URL}/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    reuseExistingServer: true,
    timeout: 300_000,
  },
  projects: [
    // These tests share the emulators' data and clock.
    { name: 'e2e', testDir: 'tests/e2e', workers: 1, timeout: 300_000 },
    { name: 'seed', testDir: 'tests/screenshots', testMatch: 'seed.setup.js', timeout: 300_000 },
    { name: 'screenshots', testDir: 'tests/screenshots', dependencies: ['seed'], fullyParallel: true },
  ],
});
