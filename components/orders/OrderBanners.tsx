import type { Role } from '@/domain/account/user';
import { formatRupees } from '@/domain/money';
import { calculateOrderTotal } from '@/domain/orders/lines';
import type { Order } from '@/domain/orders/order';
import { useLocale } from '@/hooks/useLocale';
import { formatPartyName } from '@/translation/formatters';
import { formatOrderLine, formatReason } from '@/translation/orderText';

import { Banner } from '../ui/Banner';

interface OrderBannerProps {
  order: Order;
  role: Role;
}

export function RejectionBanner({ order, role }: OrderBannerProps) {
  const { t } = useLocale();
  if (order.rejectReason === null) return null;
  const title =
    role === 'owner'
      ? t('orders.status.rejected')
      : t('orders.storeSaidNo', { store: formatPartyName(t, order.storeName) });
  return (
    <Banner
      tone="danger"
      icon="x-circle"
      title={title}
      message={formatReason(t, order.rejectReason)}
    />
  );
}

/** What went differently from the order as placed. */
export function OrderBanners({ order, role }: OrderBannerProps) {
  const { t, language } = useLocale();
  const { deliveryFailure, removedLines, total } = order;
  const totals = {
    before: formatRupees(total + calculateOrderTotal(removedLines)),
    after: formatRupees(total),
  };
  return (
    <>
      <RejectionBanner order={order} role={role} />
      {deliveryFailure && (
        <Banner
          tone="danger"
          icon="alert-triangle"
          title={t('orders.status.delivery_failed')}
          message={formatReason(t, deliveryFailure.reason)}
        />
      )}
      {removedLines.length > 0 && (
        <Banner
          tone="notice"
          icon="minus-circle"
          title={t('orders.removedTitle')}
          message={[
            ...removedLines.map((line) => formatOrderLine(line, language)),
            t('orders.totalChanged', totals),
          ].join('\n')}
        />
      )}
    </>
  );
}
