const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist', '<rootDir>/(dev|server)/dist'];
// Reading a global inside Jest's sandbox is slow, so the most used ones become module variables.
// A name that a dependency declares itself, such as Number, cannot be listed.
const sandboxInjectedGlobals = ['Array', 'JSON', 'Math', 'Object', 'Reflect'];

const inNode = (name) => ({
  displayName: name,
  testEnvironment: '<rootDir>/test/support/zone-environment.js',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  moduleNameMapper,
  modulePathIgnorePatterns,
  sandboxInjectedGlobals,
  // d3 and saxen ship as ES modules only.
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!d3-|internmap|saxen)'],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  moduleNameMapper,
  modulePathIgnorePatterns,
  sandboxInjectedGlobals,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@shopify/flash-list|standard-navigation|d3-|internmap|saxen|uuid)',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  // Generous, because a cold run compiles React Native inside the first test.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [inNode('unit'), inNode('sync'), inNode('server'), onPhone('android'), onPhone('ios')],
};
