import * as z from 'zod/mini';

export const blockedCustomerSchema = z.object({
  storeId: z.string(),
  customerId: z.string(),
  customerName: z.string(),
});
export type BlockedCustomer = z.infer<typeof blockedCustomerSchema>;

export function getBlockedCustomerId(storeId: string, customerId: string): string {
  return `${storeId}_${customerId}`;
}
