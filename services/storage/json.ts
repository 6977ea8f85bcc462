import type * as z from 'zod/mini';

/** Returns undefined if `json` is missing, malformed or does not match `schema`. */
export function parseStoredJson<Data>(
  json: string | null,
  schema: z.ZodMiniType<Data>,
): Data | undefined {
  try {
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
