import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from '@jest/globals';

import { PLACEHOLDER_SETTINGS } from '@/test/nativeCheck/placeholderSettings';

import { loadAppConfig } from '../support/loadAppConfig';

test.each([
  ['development', 'Thaila Dev', 'app.thaila.development'],
  ['preview', 'Thaila Preview', 'app.thaila.preview'],
  ['production', 'Thaila', 'app.thaila'],
])('the %s variant has its own name and application id', (appEnv, name, applicationId) => {
  expect(loadAppConfig({ APP_ENV: appEnv })).toMatchObject({
    name,
    scheme: 'thaila',
    android: { package: applicationId },
    ios: { bundleIdentifier: applicationId },
  });
});

test('names every missing setting in one error', () => {
  expect(() => loadAppConfig({ FIREBASE_API_KEY: undefined, GOOGLE_MAPS_IOS_KEY: '' })).toThrow(
    'Missing environment variables: FIREBASE_API_KEY, GOOGLE_MAPS_IOS_KEY.',
  );
});

test.each([
  ['APP_ENV', 'staging'],
  ['BUILD_NUMBER', '1.5'],
  ['LINK_ORIGIN', 'http://links.thaila.invalid'],
  ['LINK_ORIGIN', 'https://links.thaila.invalid/web'],
  ['LINK_ORIGIN', 'links.thaila.invalid'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadAppConfig({ [name]: value })).toThrow(`${name} must be`);
});

test('.env.example lists every setting', () => {
  const exampleSettings = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(Object.keys(exampleSettings).sort()).toEqual(Object.keys(PLACEHOLDER_SETTINGS).sort());
});

test('disables the sitemap route', () => {
  expect(loadAppConfig().plugins).toContainEqual(['expo-router', { sitemap: false }]);
});
