import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import { createDevEndpoints } from '../../dev/functions/createDevEndpoints.js';
import { createFunctions } from '../../functions/createFunctions.js';
import functionsPackage from '../../functions/package.json';
import { createDeployDirectory } from './support/createDeployDirectory.js';

const FUNCTION_NAMES = Object.keys(createFunctions({})).sort();
const DEV_ENDPOINT_NAMES = Object.keys(createDevEndpoints({ faultInjector: {} }, {}));

let deployDirectory;

/** Evaluates `expression` in a separate Node process, because Jest has its own module resolution. */
function evaluateInNode(workingDirectory, expression) {
  const script = `console.log(JSON.stringify(await (${expression})))`;
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: workingDirectory,
    env: { GCLOUD_PROJECT: 'demo-bahari', METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });
  return JSON.parse(output.trim().split('\n').at(-1));
}

/** A name that the entry destructures but no area defines is exported as undefined, and is listed as such. */
function listExports(workingDirectory) {
  return evaluateInNode(
    workingDirectory,
    `Object.entries(await import('./index.js')).map(([name, value]) => (value ? name : name + ' is undefined'))`,
  );
}

beforeAll(() => {
  deployDirectory = createDeployDirectory();
});
afterAll(() => fs.rmSync(deployDirectory, { recursive: true }));

test('the production entry loads alone and exports every function and no dev endpoint', () => {
  expect(listExports(deployDirectory)).toEqual(FUNCTION_NAMES.filter((name) => !DEV_ENDPOINT_NAMES.includes(name)));
});

test('the dev entry exports every function and every dev endpoint', () => {
  expect(listExports('dev/functions')).toEqual([...FUNCTION_NAMES, ...DEV_ENDPOINT_NAMES].sort());
});

test.each([
  'paymentGateway.createPayment',
  'paymentGateway.getPayment',
  'paymentGateway.refundPayment',
  'paymentGateway.getRefund',
  'mediaStore.put',
  'mediaStore.getUrl',
  'mediaStore.deleteFile',
])('the production %s refuses with service_not_configured', (methodPath) => {
  const expression = `(await import('./adapters.js')).${methodPath}().catch((error) => error.details.reason)`;

  expect(evaluateInNode(deployDirectory, expression)).toBe('service_not_configured');
});

test('functions/package.json pins exact versions, since the deploy archive has no lockfile', () => {
  const versionRanges = Object.values(functionsPackage.dependencies).filter(
    (version) => !/^\d+\.\d+\.\d+$/.test(version),
  );

  expect(versionRanges).toEqual([]);
});
