const path = require('node:path');

module.exports = {
  displayName: 'native',
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/test/native'],
  globalSetup: '<rootDir>/test/native/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/native/support/globalTeardown.ts',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testTimeout: 60_000,
};
