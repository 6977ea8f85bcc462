import { getCatalogueSearch } from '../catalogue/catalogueSearch';
import type { ItemDetails } from '../catalogue/item';
import { getStarterItems } from '../catalogue/starterItems';
import { parseMeasure } from '../catalogue/units';
import { matchCartLines } from '../search';

/** What an owner can say that the prices of rows without a unit are for. */
export const FALLBACK_UNITS = ['usual', '1 kg', '1 packet', '1 piece', '1 plate'] as const;
export type FallbackUnit = (typeof FALLBACK_UNITS)[number];

const QUOTED_UNITS_BY_DIMENSION: Record<string, string> = {
  mass: '1 kg',
  volume: '1 litre',
  plate: '1 plate',
};

function getUsualUnit(name: string): string {
  const starterItems = getStarterItems('en');
  const [match] = matchCartLines(
    [{ name, unit: '', quantity: 1 }],
    starterItems,
    getCatalogueSearch(starterItems),
  );
  const dimension = parseMeasure(match?.item?.unit ?? '')?.unit.dimension;
  return QUOTED_UNITS_BY_DIMENSION[dimension ?? ''] ?? '1 piece';
}

export function applyFallbackUnit(row: ItemDetails, fallbackUnit: FallbackUnit): ItemDetails {
  return { ...row, unit: fallbackUnit === 'usual' ? getUsualUnit(row.name) : fallbackUnit };
}
