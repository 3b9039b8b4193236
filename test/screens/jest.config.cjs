const { resolve } = require('node:path');

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: resolve(__dirname, '../..'),
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!.*(react-native|expo|react-navigation|flash-list|react-error-boundary))',
    ],
    setupFiles: ['<rootDir>/test/screens/nativeModules.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
