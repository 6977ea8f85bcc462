import * as z from 'zod/mini';

export const MAX_STARS = 5;

export const reviewSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  storeId: z.string(),
  customerId: z.string(),
  /** First name only: every signed-in user can read reviews. */
  customerName: z.string(),
  stars: z.number(),
  text: z.string(),
  createdAt: z.number(),
});
export type Review = z.infer<typeof reviewSchema>;
