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

const projectFor = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    // The build that phones get needs XMLHttpRequest, which Jest only pretends to have.
    '^axios$': require.resolve('axios'),
    '/lib/push$': '<rootDir>/../test/standin/local-push.js',
  },
});

module.exports = {
  projects: [
    projectFor('ios', ['**/*.test.js']),
    projectFor('android', ['<rootDir>/test/systems/*.test.js']),
  ],
  testTimeout: 60_000,
};
