const { readdirSync } = require('node:fs');

// Packages that ship only ES modules or untranspiled source, which Jest must pass through Babel.
const untranspiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-static',
  'moti',
  '@noble',
  '@wuba',
  'echarts',
  'zrender',
  'title-case',
  'react-error-boundary',
  'p-limit',
  'yocto-queue',
  'sql-template-tag',
];

const shared = {
  testEnvironment: '<rootDir>/test/support/environment.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    // It runs outside the sandbox, and needs Node's own `import()`.
    '/test/support/environment.js',
  ],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: readdirSync(`${__dirname}/test/support/native`).map(
    (file) => `<rootDir>/test/support/native/${file}`,
  ),
  setupFilesAfterEnv: ['<rootDir>/test/support/set-up-host.js'],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/test/!(browser|phone)/**/*.test.ts'],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/set-up-host.js',
        '<rootDir>/test/support/seed.ts',
        '<rootDir>/test/support/home-zone.js',
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
