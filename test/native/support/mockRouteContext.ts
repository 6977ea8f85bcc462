import { readdirSync } from 'node:fs';
import path from 'node:path';

import { jest } from '@jest/globals';

const APP_DIRECTORY = path.resolve('app');

function listRouteKeys() {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `./${file.replaceAll(path.sep, '/')}`);
}

function loadRoute(key) {
  return jest.requireActual(path.join(APP_DIRECTORY, key));
}

export const routeContext = Object.assign(loadRoute, { keys: listRouteKeys });
