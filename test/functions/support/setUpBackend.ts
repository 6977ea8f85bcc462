import { afterEach, beforeEach } from '@jest/globals';

import { createBackend } from '../../support/backend';

/** Returns a backend that is connected to a new, empty project before each test. */
export function setUpBackend() {
  const backend = {} as ReturnType<typeof createBackend>;
  beforeEach(() => void Object.assign(backend, createBackend()));
  afterEach(() => backend.close());
  return backend;
}
