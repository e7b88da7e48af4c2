// These packages are published as ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'react-error-boundary',
  '@shopify/flash-list',
  '@bsky.app',
  '@lingui',
  '@messageformat',
  '@formatjs',
  '@paralleldrive',
  '@noble',
  'htmlparser2',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
];

const sharedOptions = {
  // Reanimated's last frame can run after a file ends, and a write to a cleaned global crashes Jest.
  testEnvironmentOptions: { globalsCleanup: 'off' },
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/jest/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
const catalogTransform = { '\\.po$': '<rootDir>/test/jest/catalogTransformer.js' };

/** Screen tests run once per phone platform. */
function createPlatformProject(platform) {
  const babelTransform = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/jest/nativeModules.js'],
    transform: { '\\.mjs$': babelTransform, ...catalogTransform },
  };
}

/** Rules, storage and sync import nothing from React Native, so they run once, in plain Node. */
const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest', ...catalogTransform },
};

module.exports = {
  projects: [unitProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
};
