import type { StoreType } from '../../stores/store';
import type { CategoryId } from '../categories';
import type { IllustrationName } from '../illustrationNames';

/**
 * `spellings` is comma-separated. A null `illustration` selects the category's. `parentName` names
 * the good that this one is a variety of: a request for the parent accepts the variety.
 */
type GoodRow = [
  englishName: string,
  hindiName: string,
  unit: string,
  spellings: string,
  illustration?: IllustrationName | null,
  parentName?: string,
];

export interface GoodsTable {
  category: CategoryId;
  storeTypes: StoreType[];
  /** Most commonly stocked first. */
  rows: GoodRow[];
}
