import * as z from 'zod/mini';

import { createTextSchema, priceInputSchema } from '../fields';
import { MAX_TEXT_LENGTH } from '../limits';
import { formatPriceInput } from '../money';
import type { Item } from './item';
import { getLoosePricing, getLooseStepGrams, toQuotedItem } from './looseGoods';

export const itemFormSchema = z.object({
  name: createTextSchema(1, MAX_TEXT_LENGTH.itemName),
  category: createTextSchema(0, MAX_TEXT_LENGTH.category),
  /** The price of `unit`, or of a kilogram when `looseStepGrams` is set. */
  price: priceInputSchema,
  unit: createTextSchema(1, MAX_TEXT_LENGTH.unit),
  looseStepGrams: z.nullable(z.number()),
});

export function toItemDetails({ looseStepGrams, ...details }: z.output<typeof itemFormSchema>) {
  const loosePricing =
    looseStepGrams === null ? null : getLoosePricing(details.price, looseStepGrams);
  return { ...details, ...loosePricing, isLoose: loosePricing !== null };
}

export function toItemFormValues(item: Item | undefined): z.input<typeof itemFormSchema> {
  if (!item) return { name: '', category: '', price: '', unit: '', looseStepGrams: null };
  const { name, category, price, unit } = toQuotedItem(item);
  return {
    name,
    category,
    price: formatPriceInput(price),
    unit,
    looseStepGrams: getLooseStepGrams(item),
  };
}

/** Typed prices by the id of an item or a starter good. */
export type PriceDrafts = Record<string, string>;

/** Pairs each entry that has a draft with its parsed price, and lists the entries whose draft is invalid. */
export function parsePriceDrafts<Entry extends { id: string }>(
  entries: Entry[],
  drafts: PriceDrafts,
) {
  const pricedEntries: { entry: Entry; price: number }[] = [];
  const invalidEntries: Entry[] = [];
  for (const entry of entries) {
    const draft = drafts[entry.id];
    if (draft === undefined) continue;
    const result = priceInputSchema.safeParse(draft);
    if (result.success) pricedEntries.push({ entry, price: result.data });
    else invalidEntries.push(entry);
  }
  return { pricedEntries, invalidEntries };
}
