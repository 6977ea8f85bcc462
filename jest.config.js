const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const swcTransformer = ['@swc/jest', { jsc: { target: 'es2022' } }];

/** Name prefixes of the packages that contain ES modules, JSX, Flow or worklets. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@shopify',
  'standard-navigation',
];

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: [`<rootDir>/test/${name}`],
    moduleNameMapper,
    transform: { '\\.ts$': swcTransformer },
  };
}

function createNativeProject(platform, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    resolver: 'react-native-worklets/jest/resolver',
    // Firebase is large and needs only its module syntax converted, which SWC does far faster.
    transform: { '/node_modules/@?firebase/.+\\.m?js$': swcTransformer, ...preset.transform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('domain'),
    createNodeProject('rules'),
    createNodeProject('functions'),
    createNativeProject('android', androidPreset),
    createNativeProject('ios', iosPreset),
  ],
};
