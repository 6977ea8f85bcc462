import type { BlockedCustomer } from '@/domain/stores/blockedCustomer';
import { useBlockToggle } from '@/hooks/orders/useBlockedCustomers';
import { useLocale } from '@/hooks/useLocale';

import { ActionButton } from '../ui/Button';

export function BlockButton({ customer }: { customer: BlockedCustomer }) {
  const { t } = useLocale();
  const { isBlocked, toggleBlock } = useBlockToggle(customer);
  return isBlocked ? (
    <ActionButton
      variant="outline"
      icon="user-check"
      label={t('blocked.unblock')}
      action={toggleBlock}
    />
  ) : (
    <ActionButton variant="danger" icon="slash" label={t('blocked.block')} action={toggleBlock} />
  );
}
