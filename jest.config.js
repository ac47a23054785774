const { readdirSync } = require('node:fs');

// Packages that ship only ES modules or untranspiled source, which Jest must compile.
const untranspiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-static',
  'moti',
  '@exodus',
  '@noble',
  '@wuba',
  'echarts',
  'zrender',
  'title-case',
  'react-error-boundary',
  'p-limit',
  'yocto-queue',
  'sql-template-tag',
  'yaml/browser',
];

const shared = {
  testEnvironment: '<rootDir>/test/support/jest/environment.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/react-native-worklets/plugin/',
    // It runs outside the sandbox, and needs Node's own `import()`.
    '/test/support/jest/environment.js',
  ],
};

const compiledFor = (platform) => {
  const transformer = ['<rootDir>/test/support/jest/transformer.js', { platform }];

  // The first pattern is spelt as in Expo's preset, whose Babel it replaces.
  return { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer };
};

const phone = (platform, folder) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/${folder}/**/*.test.{ts,tsx}`],
  transform: compiledFor(platform),
  // A module that loads during one test would keep that test's fake, which never runs again.
  fakeTimers: { doNotFake: ['queueMicrotask'] },
  setupFiles: readdirSync(`${__dirname}/test/support/native`).map(
    (file) => `<rootDir>/test/support/native/${file}`,
  ),
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/set-up-host.js'],
});

module.exports = {
  testTimeout: 180_000,
  testSequencer: '<rootDir>/test/support/jest/sequencer.js',
  maxWorkers: '100%',
  // A worker's heap grows with each file that it has run.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/test/!(browser|phone)/**/*.test.ts'],
      transform: compiledFor('ios'),
      setupFilesAfterEnv: [
        '<rootDir>/test/support/jest/set-up-host.js',
        '<rootDir>/test/support/seed.ts',
        '<rootDir>/test/support/jest/home-zone.js',
      ],
    },
    phone('ios', 'test/phone'),
    phone('android', 'test/phone/per-platform'),
  ],
};
