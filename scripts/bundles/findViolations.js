export const BUDGET_BYTES = { bytecode: 6_500_000, assets: 4_000_000 };

const TEST_LOGIN_DOMAIN = '@bahari.test';
// Source map paths are relative to the repository root and start with a slash.
const ENTRY_MODULE_PATH = '/index.js';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|tests)\/|\/node_modules\/react-native-web\//;

/** Returns one message for each reason why a bundle from `readBundle` must not be released. */
export function findViolations({ modulePaths, bytecode, byteCounts }) {
  const violations = modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `contains the module ${modulePath}`);

  // Without this check, a change of the path format would let every module pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) violations.push(`lacks the entry module ${ENTRY_MODULE_PATH}`);
  if (bytecode.includes(TEST_LOGIN_DOMAIN)) violations.push(`contains a test login (${TEST_LOGIN_DOMAIN})`);
  for (const [part, budget] of Object.entries(BUDGET_BYTES)) {
    if (byteCounts[part] > budget) violations.push(`has ${byteCounts[part]} bytes of ${part}; the budget is ${budget}`);
  }
  return violations;
}
