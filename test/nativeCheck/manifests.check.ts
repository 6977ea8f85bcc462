import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { before, describe, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { PLACEHOLDER_SETTINGS } from './placeholderSettings';
import { prebuildApp } from './prebuildApp';

const { Manifest } = AndroidConfig;
const LINK_HOST = new URL(PLACEHOLDER_SETTINGS.LINK_ORIGIN).host;

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  // expo-image-picker needs this to open the camera on Android 9 and earlier.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let project;
let manifest;

async function readLibraryManifests() {
  const { packages } = JSON.parse(project.readText('package-lock.json'));
  const manifestPaths = Object.keys(packages)
    .map((packagePath) =>
      project.resolvePath(`${packagePath}/android/src/main/AndroidManifest.xml`),
    )
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(
    manifestPaths.map((manifestPath) => Manifest.readAndroidManifestAsync(manifestPath)),
  );
}

/** Applies the manifest merger's rule: a permission is kept unless a manifest removes it. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap((entry) => entry.manifest['uses-permission'] ?? []);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') names.delete(entry.$['android:name']);
  }
  return [...names].sort();
}

describe('the prebuilt projects', () => {
  before(async () => {
    project = await prebuildApp();
    manifest = await Manifest.readAndroidManifestAsync(
      project.resolvePath('android/app/src/main/AndroidManifest.xml'),
    );
  });

  test('Android requests only the expected permissions', async () => {
    assert.deepEqual(
      mergePermissions([manifest, ...(await readLibraryManifests())]),
      ANDROID_PERMISSIONS,
    );
  });

  test('Android verifies store links', () => {
    const verifiedLinks = Manifest.getMainActivityOrThrow(manifest)
      ['intent-filter'].filter((filter) => filter.$?.['android:autoVerify'] === 'true')
      .flatMap((filter) => filter.data.map((data) => ({ ...data.$ })));
    assert.deepEqual(verifiedLinks, [
      { 'android:scheme': 'https', 'android:host': LINK_HOST, 'android:pathPrefix': '/s/' },
    ]);
  });

  test('Android registers the thaila scheme', () => {
    assert.ok(AndroidConfig.Scheme.hasScheme('thaila', manifest));
  });

  test('Android has the maps key', () => {
    assert.equal(
      Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
      PLACEHOLDER_SETTINGS.GOOGLE_MAPS_ANDROID_KEY,
    );
  });

  test('Android backup is off', () => {
    assert.equal(Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
  });

  test('Android applies the Crashlytics Gradle plugin', () => {
    assert.match(
      project.readText('android/app/build.gradle'),
      /com\.google\.firebase\.crashlytics/,
    );
  });

  test('iOS requests only the expected permissions', () => {
    assert.deepEqual(
      project.readText('ios/Thaila/Info.plist').match(/NS\w+UsageDescription/g),
      IOS_PERMISSION_KEYS,
    );
  });

  test('iOS has a Hindi text for every permission', () => {
    const hindiStrings = project.readText('ios/Thaila/Supporting/hi.lproj/InfoPlist.strings');
    for (const key of IOS_PERMISSION_KEYS) {
      assert.match(hindiStrings, new RegExp(`${key}"? = "\\p{Script=Devanagari}`, 'u'));
    }
  });

  test('iOS declares no background mode', () => {
    assert.doesNotMatch(project.readText('ios/Thaila/Info.plist'), /UIBackgroundModes/);
  });

  test('iOS associates the link host', () => {
    assert.ok(
      project
        .readText('ios/Thaila/Thaila.entitlements')
        .includes(`<string>applinks:${LINK_HOST}</string>`),
    );
  });

  test('iOS registers the thaila scheme', () => {
    assert.match(
      project.readText('ios/Thaila/Info.plist'),
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>thaila</,
    );
  });

  test('iOS has the maps key', () => {
    assert.ok(
      project
        .readText('ios/Thaila/AppDelegate.swift')
        .includes(`provideAPIKey("${PLACEHOLDER_SETTINGS.GOOGLE_MAPS_IOS_KEY}")`),
    );
  });

  test('iOS configures Firebase for Crashlytics', () => {
    assert.match(project.readText('ios/Thaila/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  });

  test('both include the new-order sound', () => {
    assert.ok(existsSync(project.resolvePath('android/app/src/main/res/raw/new_order.wav')));
    assert.ok(existsSync(project.resolvePath('ios/Thaila/new_order.wav')));
  });
});
