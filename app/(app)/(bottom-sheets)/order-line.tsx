import { useLocalSearchParams } from 'expo-router';

import { ReduceLineForm } from '@/components/orders/ReduceLineForm';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseScreen } from '@/hooks/navigation';
import { useRouteOrder } from '@/hooks/orders/useRouteOrder';
import { useLocale } from '@/hooks/useLocale';

export default function OrderLineSheet() {
  const { t } = useLocale();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const closeScreen = useCloseScreen();
  const query = useRouteOrder();
  const line = query.data?.lines.find((candidate) => candidate.itemId === itemId);
  return (
    <Sheet title={t('owner.reduceTitle')}>
      <QueryFallback query={query} />
      {query.data && line && (
        <ReduceLineForm order={query.data} line={line} onSaved={closeScreen} />
      )}
    </Sheet>
  );
}
