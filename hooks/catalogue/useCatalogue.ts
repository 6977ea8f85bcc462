import { createCatalogueQuery } from '@/services/catalogue';

import { useLiveQuery } from '../useLiveQuery';

export function useCatalogue(storeId: string | undefined) {
  const query = useLiveQuery(storeId ? createCatalogueQuery(storeId) : null);
  return { ...query, data: query.data?.items };
}
