// Firebase Auth fails with network-request-failed on Expo's fetch polyfill.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The Admin SDK otherwise probes for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const ESM_ONLY_PACKAGES = ['file-type', 'strtok3', 'token-types', 'uint8array-extras', '@tokenizer', '@borewit'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Loads Firebase's Node build, which reaches the emulators without an XMLHttpRequest shim.
    testEnvironment: 'node',
    testMatch: ['<rootDir>/tests/{acceptance,api,components,device,hooks,screens,store}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhoneTests.js'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'server',
      testMatch: ['<rootDir>/tests/{contracts,domain,functions,locales,release,reliability,rules}/**/*.test.js'],
      testEnvironmentOptions: { customExportConditions: ['node', 'module-sync'] },
      transform: {
        '\\.m?js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY_PACKAGES.join('|')}).*\\.js$`],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpServerTests.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
