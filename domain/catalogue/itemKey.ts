import { getItemDisplayName } from '../goods';
import { normalizeText } from '../text';
import type { ItemDetails } from './item';
import { formatAmount } from './units';

/** Returns a key that is equal for items whose name and unit differ only in case, spacing, notation or language. */
export function getItemKey({ name, unit }: Pick<ItemDetails, 'name' | 'unit'>): string {
  return `${normalizeText(getItemDisplayName(name, 'en'))}\n${normalizeText(formatAmount(unit, 1, 'en'))}`.toLowerCase();
}
