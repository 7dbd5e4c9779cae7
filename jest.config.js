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

module.exports = {
  // The first router test compiles every screen.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'phone',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/'],
      transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    },
  ],
};
