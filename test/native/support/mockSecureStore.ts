import { jest } from '@jest/globals';

const MAX_VALUE_BYTES = 2048;

export const secureEntries = new Map();

function validateKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key "${key}".`);
  return key;
}

export const getItemAsync = async (key) => secureEntries.get(validateKey(key)) ?? null;

export const deleteItemAsync = async (key) => void secureEntries.delete(validateKey(key));

export const setItemAsync = jest.fn(async (key, value) => {
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes.`);
  }
  secureEntries.set(validateKey(key), value);
});
