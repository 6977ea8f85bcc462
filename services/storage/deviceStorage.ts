import AsyncStorage from '@react-native-async-storage/async-storage';

/** A change to a stored format needs a new version and a migration from the previous one. */
const KEY_PREFIX = 'thaila/v1';

let activeUserId: string | null = null;

function getUserKey(name: string): string {
  if (!activeUserId) throw new Error(`User storage entry "${name}" was accessed while signed out.`);
  return `${KEY_PREFIX}/users/${activeUserId}/${name}`;
}

/** Entries that belong to the device and survive sign-out. */
export const deviceStorage = {
  read: (name: string) => AsyncStorage.getItem(`${KEY_PREFIX}/${name}`),
  write: (name: string, value: string) => AsyncStorage.setItem(`${KEY_PREFIX}/${name}`, value),
};

/** Entries that belong to the signed-in user. */
export const userStorage = {
  setUserId(userId: string | null): void {
    activeUserId = userId;
  },
  read: async (name: string) => AsyncStorage.getItem(getUserKey(name)),
  write: async (name: string, value: string) => AsyncStorage.setItem(getUserKey(name), value),
  remove: async (name: string) => AsyncStorage.removeItem(getUserKey(name)),
  async removeByPrefix(namePrefix: string): Promise<void> {
    const keyPrefix = getUserKey(namePrefix);
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
  },
};
