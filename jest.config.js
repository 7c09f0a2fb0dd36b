/** Packages that ship JSX, Flow or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@shopify',
  '@stripe',
  'lucide-react-native',
  'marked',
  'standard-navigation',
];

export default {
  testTimeout: 180_000,
  globalSetup: '<rootDir>/test/components/global-setup.mjs',
  globalTeardown: '<rootDir>/test/components/global-teardown.mjs',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test/components'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/components/environment.cjs',
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
