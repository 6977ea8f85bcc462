import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { formatRupees } from '@/domain/money';
import { getDisplayStatus, type Order, selectHomeOrders } from '@/domain/orders/order';
import { useReorder } from '@/hooks/cart/useReorder';
import { openOrder } from '@/hooks/navigation';
import { useRecentOrders } from '@/hooks/orders/useRecentOrders';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useTextLayout } from '@/hooks/useTextLayout';
import { formatPartyName } from '@/translation/formatters';
import { formatLineSummary } from '@/translation/orderText';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';

function ActiveOrderCard({ order }: { order: Order }) {
  const { t } = useLocale();
  const { isNarrow } = useTextLayout();
  const status = getDisplayStatus(order);
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => openOrder(order, 'customer')}
      className="flex-row items-center gap-3 rounded-control bg-ink px-4 py-2.5 active:opacity-70"
    >
      {!isNarrow && <Icon name="package" color="brand" />}
      <View className="flex-1">
        <Text weight="semibold" color="brand">
          {t(`orders.headline.${status}`)}
        </Text>
        <Text size="small" color="page">
          {status === 'accepted'
            ? t('orders.keepReady', { total: formatRupees(order.total) })
            : formatPartyName(t, order.storeName)}
        </Text>
      </View>
      <Icon name="chevron-right" color="brand" />
    </Pressable>
  );
}

function OrderAgainRow({ order }: { order: Order }) {
  const { t, language } = useLocale();
  const reorder = useReorder(order);
  const detail = `${order.storeName} · ${formatLineSummary(t, order.lines, language)}`;
  return (
    <MenuRow
      icon="repeat"
      label={t('orders.orderAgain')}
      detail={reorder.isPending ? t('common.loading') : detail}
      onPress={reorder.run}
    />
  );
}

export function HomeShortcuts() {
  const { t } = useLocale();
  const { activeOrders, lastDeliveredOrder } = selectHomeOrders(useRecentOrders() ?? [], useNow());
  return (
    <>
      {activeOrders.map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
      {activeOrders.length === 0 && lastDeliveredOrder && (
        <OrderAgainRow order={lastDeliveredOrder} />
      )}
      <Button
        variant="outline"
        size="compact"
        icon="edit-3"
        label={t('list.open')}
        onPress={() => router.push('/shopping-list')}
      />
    </>
  );
}
