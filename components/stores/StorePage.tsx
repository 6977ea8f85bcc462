import { useCallback } from 'react';

import { findDeliveryError } from '@/domain/orders/delivery';
import type { Store } from '@/domain/stores/store';
import { useAddresses } from '@/hooks/account/useAddresses';
import { useCatalogue } from '@/hooks/catalogue/useCatalogue';
import { type StoreRow, useStoreRows } from '@/hooks/catalogue/useStoreRows';
import { useDrawDistance } from '@/hooks/useDrawDistance';
import type { QueryResult } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useTextLayout } from '@/hooks/useTextLayout';
import { describeErrorDetails } from '@/translation/describeError';
import { formatCategory } from '@/translation/formatters';

import { CartBar } from '../cart/CartBar';
import { LoadingScreen } from '../frame/LoadingScreen';
import { MissingScreen } from '../frame/MissingScreen';
import { Screen } from '../frame/Screen';
import { NoMatches } from '../search/NoMatches';
import { Banner } from '../ui/Banner';
import { ChipBar } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { QueryFallback } from '../ui/QueryFallback';
import { SearchBox } from '../ui/SearchBox';
import { Heading } from '../ui/Text';
import { StoreItemRow } from './StoreItemRow';
import { StoreSummary } from './StoreSummary';

function StoreCatalogue({ store }: { store: Store }) {
  const { t, language } = useLocale();
  const { isShort, isNarrow } = useTextLayout();
  const catalogue = useCatalogue(store.id);
  const { rows, query, categories, categoryName, setCategoryName, searchBoxProps } = useStoreRows(
    store.id,
    catalogue.data,
  );
  const deliveryError = findDeliveryError(store, useAddresses().deliveryAddress, useNow());
  const isSummaryFixed = !isShort && !isNarrow;
  const categoryOptions = categories.map(({ name, items }) => ({
    value: name,
    label: formatCategory(t, name, language),
    count: items.length,
  }));
  const drawDistanceProps = useDrawDistance();
  // A stable function keeps a keystroke from rendering the rows that did not change.
  const renderRow = useCallback(
    ({ item: row }: { item: StoreRow }) =>
      row.kind === 'item' ? (
        <StoreItemRow store={store} item={row.item} />
      ) : (
        <Heading color="secondary" className="pb-1 pt-3">
          {row.title}
        </Heading>
      ),
    [store],
  );

  return (
    <Screen isList title={store.name} header={isSummaryFixed && <StoreSummary store={store} />}>
      <List
        separator="line"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        {...drawDistanceProps}
        header={
          <>
            {!isSummaryFixed && <StoreSummary store={store} />}
            {deliveryError && (
              <Banner tone="notice" icon="info" title={describeErrorDetails(t, deliveryError)} />
            )}
            <SearchBox label={t('store.search')} {...searchBoxProps} />
            {!query && categories.length > 1 && (
              <ChipBar
                label={t('item.category')}
                options={[{ value: null, label: t('common.all') }, ...categoryOptions]}
                value={categoryName}
                onChange={setCategoryName}
              />
            )}
          </>
        }
        emptyState={
          <QueryFallback query={catalogue}>
            {query ? (
              <NoMatches query={query} />
            ) : (
              <EmptyState
                illustration="basket"
                title={t('store.empty')}
                message={t('store.emptyHint')}
              />
            )}
          </QueryFallback>
        }
      />
      <CartBar />
    </Screen>
  );
}

export function StorePage({ storeQuery }: { storeQuery: QueryResult<Store | null> }) {
  const { t } = useLocale();
  const store = storeQuery.data;
  if (store === null) return <MissingScreen message={t('errors.codes.store_deleted')} />;
  if (!store) return <LoadingScreen title={t('tabs.store')} query={storeQuery} />;
  return <StoreCatalogue key={store.id} store={store} />;
}
