/** Packages that ship ES modules or JSX, by the start of their name. */
const UNCOMPILED = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    // The build that phones get needs XMLHttpRequest, which Jest only pretends to have.
    '^axios$': require.resolve('axios'),
    '/lib/push$': '<rootDir>/../test/standin/local-push.js',
  },
  testTimeout: 60_000,
};
