import { router } from 'expo-router';

import { CartBar } from '@/components/cart/CartBar';
import { Screen } from '@/components/frame/Screen';
import { HistoryCard } from '@/components/orders/HistoryCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getEntryId, List, LoadMoreButton } from '@/components/ui/List';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useUser } from '@/contexts/UserContext';
import { useLocale } from '@/hooks/useLocale';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { createOrderHistoryQuery } from '@/services/orders';

export default function OrderHistoryScreen() {
  const { t } = useLocale();
  const history = usePagedQuery(createOrderHistoryQuery(useUser().id));
  return (
    <Screen isTab isList title={t('orders.historyTitle')}>
      <List
        separator="gap"
        data={history.data}
        keyExtractor={getEntryId}
        renderItem={({ item }) => <HistoryCard key={item.id} order={item} />}
        emptyState={
          <QueryFallback query={history}>
            <EmptyState
              illustration="package"
              title={t('orders.none')}
              message={t('orders.noneHint')}
            >
              <Button label={t('orders.browseStores')} onPress={() => router.navigate('/stores')} />
            </EmptyState>
          </QueryFallback>
        }
        footer={<LoadMoreButton pagination={history.pagination} />}
      />
      <CartBar />
    </Screen>
  );
}
