import { jest } from '@jest/globals';

// Must be imported first: the logger of firebase-functions captures console.error when it loads.
jest.spyOn(console, 'error').mockImplementation(() => undefined);
