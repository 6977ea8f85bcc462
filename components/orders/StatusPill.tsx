import { getDisplayStatus, type Order } from '@/domain/orders/order';
import { useLocale } from '@/hooks/useLocale';

import { Pill } from '../ui/Pill';

const STATUS_TONES = {
  received: 'notice',
  accepted: 'notice',
  delivered: 'success',
  rejected: 'danger',
  delivery_failed: 'danger',
  cancelled: 'neutral',
} as const;

export function StatusPill({ order }: { order: Order }) {
  const { t } = useLocale();
  const status = getDisplayStatus(order);
  return <Pill label={t(`orders.status.${status}`)} tone={STATUS_TONES[status]} />;
}
