import { getLocales } from 'expo-localization';
import * as z from 'zod/mini';
import { create } from 'zustand';

import { languageSchema } from '@/domain/fields';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { parseStoredJson } from '@/services/storage/json';
import { i18n } from '@/translation';

const STORAGE_NAME = 'preferences';

const preferencesSchema = z.object({ language: languageSchema, largeText: z.boolean() });
type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>(() => ({
  language: getLocales()[0].languageCode === 'hi' ? 'hi' : 'en',
  largeText: false,
}));

usePreferences.subscribe(({ language }) => void i18n.changeLanguage(language));

export async function loadPreferences(): Promise<void> {
  const json = await deviceStorage.read(STORAGE_NAME).catch(() => null);
  usePreferences.setState({ ...parseStoredJson(json, preferencesSchema) });
}

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  // With full storage the choice still holds until the app closes.
  deviceStorage
    .write(STORAGE_NAME, JSON.stringify(usePreferences.getState()))
    .catch(() => undefined);
}
