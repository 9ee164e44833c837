const preset = require('jest-expo/jest-preset');

// Lisbon has daylight saving, and its summer time differs from UTC.
process.env.TZ = 'Europe/Lisbon';

const UNTRANSPILED_PACKAGES = [
  '(@)?react-native',
  '(@)?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@formatjs',
  '@kingstinct',
  'get-port',
];

const babelTransform = preset.transform['\\.[jt]sx?$'];
const sharedOptions = {
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
};

module.exports = {
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['__tests__', 'api', 'app', 'components', 'db', 'hooks', 'lib', 'native'],
      testPathIgnorePatterns: ['/__tests__/contract/'],
      setupFilesAfterEnv: ['<rootDir>/test/jest-setup.js'],
      transform: { '\\.mjs$': babelTransform },
    },
    // Talks to the Go server, so it needs Node's fetch, which jest-expo replaces.
    {
      ...sharedOptions,
      displayName: 'contract',
      roots: ['__tests__/contract'],
      transform: { '\\.[jt]sx?$': babelTransform },
    },
  ],
  testTimeout: 60_000,
  // Jest retains memory across test files, so a worker that grows too large is replaced.
  workerIdleMemoryLimit: '1GB',
  collectCoverageFrom: ['{api,app,components,db,hooks,lib,native}/**/*.{ts,tsx}', '!**/*.d.ts'],
  coverageReporters: ['text-summary', 'json-summary'],
  coverageThreshold: { global: { statements: 90, lines: 91, functions: 88, branches: 86 } },
};
