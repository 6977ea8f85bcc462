import { useAdapters } from '@/contexts/AdaptersContext';
import type { Item } from '@/domain/catalogue/item';
import { getItemIllustration } from '@/domain/goods';
import type { PhotoSize } from '@/domain/limits';
import type { StoreType } from '@/domain/stores/store';

import { PictureTile } from '../ui/PictureTile';

const MAX_THUMBNAIL_POINTS = 80;

interface ItemTileProps {
  item: Pick<Item, 'name'> & Partial<Item>;
  storeType: StoreType;
  size?: number;
  /** A photo that is not uploaded yet. */
  previewUrl?: string;
}

export function ItemTile({ item, storeType, size, previewUrl }: ItemTileProps) {
  const { webFunctionUrl } = useAdapters();
  const photoSize: PhotoSize = (size ?? 0) > MAX_THUMBNAIL_POINTS ? 'full' : 'thumbnail';
  const photoUrl = item.photoId
    ? `${webFunctionUrl}/photos/${item.photoId}/${photoSize}`
    : undefined;
  return (
    <PictureTile
      illustration={getItemIllustration(item, storeType)}
      photoUrl={previewUrl ?? photoUrl}
      size={size}
      isDimmed={item.inStock === false}
    />
  );
}
