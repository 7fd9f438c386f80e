// Packages published as ES modules or JSX, which Jest must compile.
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

// Tests read times as a device in this zone would.
process.env.TZ = 'Europe/London';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

// The first test to reach a screen also compiles it, which takes minutes on a busy machine.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 600_000 };
