import * as z from 'zod/mini';

export const itemSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.string(),
  /** Paise for one `unit`. */
  price: z.number(),
  unit: z.string(),
  photoId: z.nullable(z.string()),
  inStock: z.boolean(),
  /** Weighed to order: `unit` is the smallest amount sold, and the owner prices it per kilogram. */
  isLoose: z.boolean(),
});
export type Item = z.infer<typeof itemSchema>;

/** The fields of an item that an owner types or imports. `category` may be empty. */
export type ItemDetails = Pick<Item, 'name' | 'category' | 'price' | 'unit'>;
