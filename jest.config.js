const fakes = require('./tests/device/modules.json');

const UNCOMPILED =
  '(jest-)?react-native|@react-native|@?expo|@react-navigation|@shopify|@noble|nativewind|suncalc|txml|entities|@exodus|yoga-layout';

const project = (displayName, platform, folders, moreFakes) => ({
  displayName,
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.ts?(x)`),
  moduleNameMapper: {
    ...Object.fromEntries(
      Object.entries({ ...fakes, ...moreFakes }).map(([name, file]) => [
        `^${name}$`,
        `<rootDir>/tests/device/${file}`,
      ]),
    ),
    '\\.css$': '<rootDir>/tests/support/empty.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/.build'],
  // Compiled as Metro does it, React Compiler included.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/everyTest.ts'],
});

const phone = (platform) => ({
  ...project(platform, platform, ['app', 'layout']),
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/nativeViews.ts'],
});

process.env.TZ = 'UTC';

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('logic', 'ios', ['utils', 'services', 'project'], { 'react-native': 'reactNative.ts' }),
    phone('ios'),
    phone('android'),
  ],
};
