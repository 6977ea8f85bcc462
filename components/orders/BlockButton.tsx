import type { BlockedCustomer } from '@/domain/stores/blockedCustomer';
import { useBlockedCustomers } from '@/hooks/orders/useBlockedCustomers';
import { useAction, useConfirmedAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { blockCustomer, unblockCustomer } from '@/services/blockedCustomers';

import { ActionButton } from '../ui/Button';

export function BlockButton({ customer }: { customer: BlockedCustomer }) {
  const { t } = useLocale();
  const { storeId, customerId, customerName } = customer;
  const isBlocked = useBlockedCustomers().data?.some((entry) => entry.customerId === customerId);
  const unblock = useAction(() => unblockCustomer(customer));
  const block = useConfirmedAction(
    {
      title: t('blocked.confirmTitle', { name: customerName }),
      message: t('blocked.confirmMessage'),
      confirmLabel: t('blocked.confirm'),
    },
    () => blockCustomer({ storeId, customerId, customerName }),
  );
  return isBlocked ? (
    <ActionButton
      variant="outline"
      icon="user-check"
      label={t('blocked.unblock')}
      action={unblock}
    />
  ) : (
    <ActionButton variant="danger" icon="slash" label={t('blocked.block')} action={block} />
  );
}
