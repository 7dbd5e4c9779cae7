const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@formatjs',
  '@noble',
  'phosphor-react-native',
];
const transformIgnorePatterns = [`/node_modules/(?!${untranspiledPackages.join('|')})`];

module.exports = {
  // With a cold cache, the first test compiles every screen or bundles the whole preview.
  testTimeout: 400_000,
  // A worker grows with each file of flows, until it is too large to exit in the time jest allows.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'phone',
      preset: 'jest-expo/android',
      setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/'],
      transformIgnorePatterns,
    },
    {
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/*.test.ts'],
      // Expo's preset would add helpers to the functions that Playwright sends to the page.
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns,
    },
  ],
};
