export const HASH_SECRET_NAME = 'THAILA_HASH_SECRET';

export const WEB_SETTING_NAMES = [
  'ANDROID_PACKAGE',
  'ANDROID_CERT_FINGERPRINTS',
  'IOS_APP_ID',
  'APP_STORE_URL',
] as const;

type SettingName = typeof HASH_SECRET_NAME | (typeof WEB_SETTING_NAMES)[number];

// Settings are read per call because the Firebase CLI imports the functions without an environment.
export function getSetting(name: SettingName): string | undefined {
  return process.env[name] || undefined;
}

export function getRequiredSetting(name: SettingName): string {
  const value = getSetting(name);
  if (!value) throw new Error(`Environment variable ${name} is not set.`);
  return value;
}
