import { LRUCache } from 'lru-cache';

import type { Item } from '@/domain/catalogue/item';
import { MINUTE_MS } from '@/domain/time';

const MAX_CACHED_ITEMS = 200_000;

/** `items` includes every change up to `cursor`, and possibly later ones. */
export interface Catalogue {
  items: Item[];
  cursor: number;
}

export type CatalogueCache = LRUCache<string, Catalogue>;

/** Holds catalogues per function instance. An entry is only a starting point: changes are always read. */
export function createCatalogueCache(): CatalogueCache {
  return new LRUCache({
    maxSize: MAX_CACHED_ITEMS,
    sizeCalculation: (catalogue) => catalogue.items.length + 1,
    // Once another instance has repacked a catalogue, its chunks cost fewer reads than the changes.
    ttl: 10 * MINUTE_MS,
    noUpdateTTL: true,
  });
}
