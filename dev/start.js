// `npm run dev` runs this once the emulators are up. They stop when it exits.
import { spawn } from 'node:child_process';

import { callDevEndpoint, getFunctionsUrl } from './emulators.js';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins.js';

const JOB_INTERVAL_MS = 60_000;

console.log('Creating the demo data.');
await callDevEndpoint('seedDemoData');

setInterval(() => callDevEndpoint('runScheduledJobs').catch(console.error), JOB_INTERVAL_MS);

console.log(`\nTest logins (password: ${TEST_PASSWORD})`);
for (const { email, label } of TEST_LOGINS) console.log(`  ${email.padEnd(28)}${label}`);
console.log(`\nApprove mobile wallet payments at ${getFunctionsUrl()}/serveFakeCheckout`);
console.log('Starting Expo. Ctrl-C stops everything.\n');

const expo = spawn('expo', ['start', 'dev/app'], { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } });
expo.on('exit', (exitCode) => process.exit(exitCode));
