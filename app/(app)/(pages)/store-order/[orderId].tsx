import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { OwnerOrder } from '@/components/orders/OwnerOrder';
import { useRouteOrder } from '@/hooks/orders/useRouteOrder';
import { useLocale } from '@/hooks/useLocale';

export default function StoreOrderScreen() {
  const { t } = useLocale();
  const query = useRouteOrder();
  return query.data ? (
    <OwnerOrder key={query.data.id} order={query.data} />
  ) : (
    <LoadingScreen title={t('tabs.orders')} query={query} />
  );
}
