import * as z from 'zod/mini';

import type { CallableInput } from '@/domain/api/contract';

import { callFunction } from './firebase/callFunction';
import { commitWrites, getDocumentRef } from './firebase/firestore';
import { userStorage } from './storage/deviceStorage';
import { parseStoredJson } from './storage/json';

const STORAGE_NAME = 'deviceToken';
const registrationSchema = z.object({ token: z.string(), tokenId: z.string() });

async function readRegistration() {
  return parseStoredJson(await userStorage.read(STORAGE_NAME), registrationSchema);
}

export async function registerDeviceToken(
  input: CallableInput<'registerDeviceToken'>,
): Promise<void> {
  if ((await readRegistration())?.token === input.token) return;
  const { tokenId } = await callFunction('registerDeviceToken', input);
  await userStorage.write(STORAGE_NAME, JSON.stringify({ token: input.token, tokenId }));
}

export async function unregisterDeviceToken(): Promise<void> {
  const registration = await readRegistration();
  if (!registration) return;
  await commitWrites((transaction) =>
    transaction.delete(getDocumentRef('deviceTokens', registration.tokenId)),
  );
}
