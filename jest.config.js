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
];

module.exports = {
  preset: 'jest-expo',
  roots: ['__tests__', 'api', 'app', 'components', 'db', 'hooks', 'lib', 'native'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
  collectCoverageFrom: ['{api,app,components,db,hooks,lib,native}/**/*.{ts,tsx}', '!**/*.d.ts'],
  coverageReporters: ['text-summary', 'json-summary'],
  coverageThreshold: { global: { statements: 90, lines: 91, functions: 88, branches: 86 } },
};
