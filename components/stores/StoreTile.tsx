import { STORE_TYPE_ILLUSTRATIONS } from '@/domain/goods';
import type { StoreType } from '@/domain/stores/store';

import { PictureTile } from '../ui/PictureTile';

export function StoreTile({ type, isDimmed }: { type: StoreType; isDimmed?: boolean }) {
  return <PictureTile illustration={STORE_TYPE_ILLUSTRATIONS[type]} isDimmed={isDimmed} />;
}
