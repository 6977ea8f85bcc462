import { jest } from '@jest/globals';

import createAppConfig from '@/app.config';
import { PLACEHOLDER_SETTINGS } from '@/test/nativeCheck/placeholderSettings';

// Jest transforms TypeScript itself.
jest.mock('tsx/cjs', () => ({}));

/** Evaluates app.config.ts with the placeholder settings and `overrides` as its environment. */
export function loadAppConfig(overrides = {}) {
  const environment = jest.replaceProperty(process, 'env', {
    ...PLACEHOLDER_SETTINGS,
    ...overrides,
  });
  try {
    return createAppConfig();
  } finally {
    environment.restore();
  }
}
