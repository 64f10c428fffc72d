import { findViolations } from '../../scripts/bundles/findViolations.js';

function createBundle({ modulePath = '/app/App.js', code = 'Bahari', byteCounts }) {
  return {
    modulePaths: ['/index.js', modulePath],
    bytecode: Buffer.from(code),
    byteCounts: { bytecode: 6_500_000, assets: 4_000_000, ...byteCounts },
  };
}

test.each(['/services/device/index.js', '/node_modules/library/dev/index.js'])(
  'a bundle may contain %s',
  (modulePath) => {
    expect(findViolations(createBundle({ modulePath }))).toEqual([]);
  },
);

test.each(['/dev/seed/testLogins.js', '/node_modules/react-native-web/dist/index.js'])(
  'a bundle that contains %s fails',
  (modulePath) => {
    expect(findViolations(createBundle({ modulePath }))).toEqual([`contains the module ${modulePath}`]);
  },
);

test('a bundle that contains a test login fails', () => {
  expect(findViolations(createBundle({ code: 'rider@bahari.test' }))).toEqual(['contains a test login (@bahari.test)']);
});

test('a bundle whose module paths have an unexpected format fails', () => {
  expect(findViolations({ ...createBundle({}), modulePaths: ['../index.js'] })).toEqual([
    'lacks the entry module /index.js',
  ]);
});

test.each([
  [{ bytecode: 6_500_001 }, 'has 6500001 bytes of bytecode; the budget is 6500000'],
  [{ assets: 4_000_001 }, 'has 4000001 bytes of assets; the budget is 4000000'],
])('a bundle of %j bytes exceeds its budget', (byteCounts, expectedViolation) => {
  expect(findViolations(createBundle({ byteCounts }))).toEqual([expectedViolation]);
});
