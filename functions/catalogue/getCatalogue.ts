import { encodeItemRow } from '@/domain/catalogue/sync';

import type { Handler } from '../context';
import { loadCatalogue } from './loadCatalogue';

export const getCatalogue: Handler<'getCatalogue'> = async (context, { storeId }) => {
  const { items, cursor } = await loadCatalogue(context, storeId);
  return { rows: items.map(encodeItemRow), cursor };
};
