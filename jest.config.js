const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'firebase',
  '@firebase',
  'jsts',
];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    testMatch,
  };
}

function createNodeProject(displayName, testMatch) {
  return { displayName, testEnvironment: 'node', testMatch };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createPhoneProject('ios', [
      '<rootDir>/{src,dev}/**/*.test.{ts,tsx}',
      '<rootDir>/test/{acceptance,flows,faults,native,releases}/**/*.test.{ts,tsx}',
    ]),
    createPhoneProject('android', ['<rootDir>/test/acceptance/**/*.test.tsx']),
    createNodeProject('backend', ['<rootDir>/{functions/src,test/backend}/**/*.test.ts']),
    createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
  ],
};
