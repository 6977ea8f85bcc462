import { normalizeText } from '../text';
import type { ItemDetails } from './item';
import { formatAmount } from './units';

/** Returns a key that is equal for items whose name and unit differ only in case, spacing or notation. */
export function getItemKey({ name, unit }: Pick<ItemDetails, 'name' | 'unit'>): string {
  return `${normalizeText(name)}\n${normalizeText(formatAmount(unit, 1, 'en'))}`.toLowerCase();
}
