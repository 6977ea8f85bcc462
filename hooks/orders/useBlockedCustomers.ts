import { useOwnStoreId } from '@/contexts/UserContext';
import { createBlockedCustomersQuery } from '@/services/blockedCustomers';

import { useLiveQuery } from '../useLiveQuery';

export function useBlockedCustomers() {
  return useLiveQuery(createBlockedCustomersQuery(useOwnStoreId()));
}
