import Constants from 'expo-constants';
import * as z from 'zod/mini';

const buildSettingsSchema = z.object({
  firebase: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
  linkOrigin: z.string(),
});

/** Returns the settings that app.config.ts took from the build's environment. */
export function getBuildSettings() {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
