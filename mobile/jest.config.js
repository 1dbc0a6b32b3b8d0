const expoPreset = require('jest-expo/jest-preset');

/** Published only as ES modules or TypeScript, which Jest must transform. */
const SOURCE_PACKAGES = [
  '@gorhom',
  '@shopify/flash-list',
  'flatbush',
  'flatqueue',
  'kdbush',
  'react-error-boundary',
  'standard-navigation',
  'supercluster',
];

const [expoPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    // Real timers of React Navigation and FlashList would update state outside `act`.
    fakeTimers: { enableGlobally: true },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      expoPattern.replace('(?!(', `(?!(${SOURCE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro resolves the source too; the compiled build lacks its worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
