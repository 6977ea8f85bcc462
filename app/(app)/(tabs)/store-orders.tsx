import { useState } from 'react';

import { Screen } from '@/components/frame/Screen';
import { AlertsOffBanner } from '@/components/orders/AlertsOffBanner';
import { NoOwnerOrders } from '@/components/orders/NoOwnerOrders';
import { OrderTabs } from '@/components/orders/OrderTabs';
import { OwnerOrderCard } from '@/components/orders/OwnerOrderCard';
import { OnlineHeader, StoreOfflineBanner } from '@/components/stores/OnlineControls';
import { getEntryId, List, LoadMoreButton } from '@/components/ui/List';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SummaryTile, SummaryTilePair } from '@/components/ui/SummaryTile';
import { formatShelfPrice } from '@/domain/money';
import { type OrderTab, useOwnerOrders } from '@/hooks/orders/useOwnerOrders';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useTextLayout } from '@/hooks/useTextLayout';

function formatCash(paise: number | undefined): string {
  return paise === undefined ? '–' : formatShelfPrice(paise);
}

export default function StoreOrdersScreen() {
  const { t } = useLocale();
  const now = useNow();
  const [tab, setTab] = useState<OrderTab>('received');
  const { query, orders, pagination, counts, cashToday, cashToCollect } = useOwnerOrders(tab, now);
  // On a short screen the cash goes below the orders, so that Accept needs no scrolling.
  const { isShort } = useTextLayout();
  const cashTiles = (
    <SummaryTilePair>
      <SummaryTile label={t('owner.cashToday')} value={formatCash(cashToday)} />
      <SummaryTile label={t('owner.toCollect')} value={formatCash(cashToCollect)} />
    </SummaryTilePair>
  );
  return (
    <Screen isTab isList header={<OnlineHeader />}>
      <List
        separator="gap"
        data={orders}
        keyExtractor={getEntryId}
        // The key keeps a recycled row from inheriting another order's pending action.
        renderItem={({ item, index }) => (
          <OwnerOrderCard listIndex={index} key={item.id} order={item} now={now} />
        )}
        header={
          <>
            <StoreOfflineBanner />
            <AlertsOffBanner />
            {!isShort && cashTiles}
            <OrderTabs selectedTab={tab} counts={counts} onSelect={setTab} />
          </>
        }
        emptyState={
          <QueryFallback query={query}>
            <NoOwnerOrders
              tab={tab}
              isNewStore={Object.values(counts).every((count) => count === 0)}
            />
          </QueryFallback>
        }
        footer={
          <>
            <LoadMoreButton pagination={pagination} />
            {isShort && cashTiles}
          </>
        }
      />
    </Screen>
  );
}
