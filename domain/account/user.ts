import * as z from 'zod/mini';

import { languageSchema } from '../fields';

export const roleSchema = z.enum(['customer', 'owner']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  name: z.string(),
  roles: z.array(roleSchema),
  storeId: z.nullable(z.string()),
  language: languageSchema,
  largeText: z.boolean(),
  createdAt: z.number(),
});
export type User = z.infer<typeof userSchema>;

/** These replace a deleted account's id and name in orders and reviews. */
export const DELETED_USER_ID = 'deleted';
export const DELETED_USER_NAME = 'Deleted user';
