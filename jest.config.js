const transform = {
  '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./apps/mobile/babel.config.js') }],
};
const transformIgnorePatterns = [
  'node_modules/(?!@?react-native|@react-navigation|@exodus|react-error-boundary|uuid)',
];

module.exports = {
  // With an empty cache, the first component test also transforms React Native.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/test/**/*.test.ts'],
      testEnvironment: './apps/mobile/test/support/timeZoneEnvironment.js',
      setupFilesAfterEnv: ['./apps/mobile/test/support/seedProperties.js'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      testMatch: ['**/test/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform,
      transformIgnorePatterns,
    },
  ],
};
