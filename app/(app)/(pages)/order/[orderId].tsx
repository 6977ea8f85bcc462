import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { CustomerOrder } from '@/components/orders/CustomerOrder';
import { useRouteOrder } from '@/hooks/orders/useRouteOrder';
import { useLocale } from '@/hooks/useLocale';

export default function OrderScreen() {
  const { t } = useLocale();
  const query = useRouteOrder();
  return query.data ? (
    <CustomerOrder order={query.data} />
  ) : (
    <LoadingScreen title={t('orders.title')} query={query} />
  );
}
