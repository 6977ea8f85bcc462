import * as z from 'zod/mini';

export const addressSchema = z.object({
  id: z.string(),
  label: z.string(),
  text: z.string(),
  landmark: z.string(),
  /** The person whom the shop calls instead of the account holder. Empty when there is none. */
  contactName: z.string(),
  contactPhone: z.string(),
  lat: z.number(),
  lng: z.number(),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

export function getDefaultAddress(addresses: Address[]): Address | undefined {
  return addresses.find((address) => address.isDefault) ?? addresses[0];
}
