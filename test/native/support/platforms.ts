import { test } from '@jest/globals';
import { Platform } from 'react-native';

/** Defines a test only in the Jest project of `platform`. */
export function testOnPlatform(platform, name, runTest) {
  if (Platform.OS === platform) test(name, runTest);
}
