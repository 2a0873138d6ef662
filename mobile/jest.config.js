const path = require('node:path');

// One preset does here, since `npm test -- phones` runs both platforms.
const preset = require('jest-expo/ios/jest-preset');

const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@flyerhq',
  '@likashefqet',
  'marked',
  'country-to-currency',
];

const babel = {
  configFile: path.join(__dirname, 'babel.config.js'),
  caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
};

module.exports = {
  ...preset,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babel] },
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    '\\.(css|otf)$': '<rootDir>/testing/emptyAsset.js',
    ...preset.moduleNameMapper,
    '^@/(.*)$': '<rootDir>/$1',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/setUp.ts'],
  testTimeout: 240_000,
  maxWorkers: 2,
};
