import { useOwnStoreId } from '@/contexts/UserContext';
import type { StoreUpdate } from '@/domain/stores/store';
import { createStoreQuery, updateStore } from '@/services/stores';

import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';

export function useOwnStore() {
  const query = useLiveQuery({ ...createStoreQuery(useOwnStoreId()), isPinned: true });
  return { ...query, data: query.data ?? undefined };
}

export function useUpdateOwnStore(onSaved?: () => void) {
  const storeId = useOwnStoreId();
  return useAction(async (fields: StoreUpdate) => {
    await updateStore(storeId, fields);
    onSaved?.();
  });
}
