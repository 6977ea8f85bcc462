import { create } from 'zustand';

import type { StoreSortKey } from '@/domain/stores/nearby';

export const useStoreSort = create<{ sortKey: StoreSortKey }>(() => ({ sortKey: 'distance' }));
