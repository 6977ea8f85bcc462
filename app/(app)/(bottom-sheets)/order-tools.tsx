import { router } from 'expo-router';

import { BlockButton } from '@/components/orders/BlockButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useRouteOrder } from '@/hooks/orders/useRouteOrder';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { formatDeliverySlip } from '@/translation/orderText';

export default function OrderToolsSheet() {
  const { t, language } = useLocale();
  const shareText = useAction(useAdapters().sharing.shareText);
  const query = useRouteOrder();
  const order = query.data;
  return (
    <Sheet title={t('owner.moreOptions')}>
      <QueryFallback query={query} />
      {order?.closedAt === null && (
        <MenuRow
          icon="share-2"
          label={t('owner.shareSlip')}
          detail={t('owner.shareSlipHint')}
          onPress={() => shareText.run(formatDeliverySlip(t, order, language))}
        />
      )}
      {order?.status === 'accepted' && (
        <MenuRow
          icon="alert-triangle"
          label={t('orders.status.delivery_failed')}
          onPress={() =>
            router.replace({ pathname: '/delivery-failure', params: { orderId: order.id } })
          }
        />
      )}
      {order && <BlockButton customer={order} />}
    </Sheet>
  );
}
