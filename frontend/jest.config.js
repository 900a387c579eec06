// Packages that ship ES modules, JSX or Flow, and so need Babel.
const UNBUILT = [
  ...['react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation'],
  ...['@gorhom', '@shopify', '@sentry', '@reduxjs', 'react-redux', 'immer', 'redux', 'reselect'],
  ...['socket.io', 'engine.io', '@socket.io', 'libphonenumber-js', 'date-fns'],
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/nativeModules.js'],
  setupFilesAfterEnv: ['./test/support/eachTest.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNBUILT.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^#rules/(.*)$': '<rootDir>/../rules/$1.js',
    // Node's build, which reaches the real server that the tests start.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './test/support/startServer.mjs',
  globalTeardown: './test/support/stopServer.mjs',
  testTimeout: 180_000,
  // RTK Query's cache timers outlive an unmounted app by a minute.
  forceExit: true,
};
