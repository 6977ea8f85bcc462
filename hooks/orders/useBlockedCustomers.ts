import { useShowDialog } from '@/contexts/ShowDialogContext';
import { useOwnStoreId } from '@/contexts/UserContext';
import type { BlockedCustomer } from '@/domain/stores/blockedCustomer';
import {
  blockCustomer,
  createBlockedCustomersQuery,
  unblockCustomer,
} from '@/services/blockedCustomers';

import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';
import { useLocale } from '../useLocale';

export function useBlockedCustomers() {
  return useLiveQuery(createBlockedCustomersQuery(useOwnStoreId()));
}

export function useBlockToggle({ storeId, customerId, customerName }: BlockedCustomer) {
  const { t } = useLocale();
  const showDialog = useShowDialog();
  const isBlocked =
    useBlockedCustomers().data?.some((block) => block.customerId === customerId) ?? false;

  const toggleBlock = useAction(async () => {
    const block = { storeId, customerId, customerName };
    if (isBlocked) return unblockCustomer(block);
    const dialog = {
      title: t('blocked.confirmTitle', { name: customerName }),
      message: t('blocked.confirmMessage'),
      confirmLabel: t('blocked.confirm'),
    };
    if (await showDialog(dialog)) await blockCustomer(block);
  });
  return { isBlocked, toggleBlock };
}
