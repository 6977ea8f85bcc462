import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { createItemSearch } from '@/domain/search';
import type { NearbyStore } from '@/domain/stores/nearby';
import { useAddresses } from '@/hooks/account/useAddresses';
import { openStore } from '@/hooks/navigation';
import { useCrossStoreRequest } from '@/hooks/stores/useCrossStoreRequest';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';
import { formatDistance } from '@/translation/formatters';

import { StoreCard } from '../stores/StoreCard';
import { StoreItemRow } from '../stores/StoreItemRow';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { QueryFallback, Skeleton } from '../ui/QueryFallback';
import { Text } from '../ui/Text';
import { NoMatches } from './NoMatches';
import { SearchScope } from './SearchScope';

const TYPING_DEBOUNCE_MS = 500;
const STORE_MATCHES_PER_PAGE = 4;

function ItemResults({ query, hasStoreMatches }: { query: string; hasStoreMatches: boolean }) {
  const { t } = useLocale();
  const request = useCrossStoreRequest((storeIds) =>
    callFunction('searchItems', { storeIds, query }),
  );
  const results = request.query.data ?? [];
  return (
    <QueryFallback query={request.query}>
      {results.map(({ store, items }) => (
        <View key={store.id} testID="store-results">
          <Pressable
            role="button"
            onPress={() => openStore(store)}
            className="min-h-12 flex-row items-center rounded-control bg-soft px-3 py-1 active:opacity-70"
          >
            <Text
              size="small"
              weight="semibold"
              className="flex-1"
            >{`${store.name} · ${formatDistance(t, store.distanceKm)}`}</Text>
            <Icon name="chevron-right" />
          </Pressable>
          {items.map((item) => (
            <StoreItemRow key={item.id} store={store} item={item} />
          ))}
        </View>
      ))}
      {results.length === 0 && !hasStoreMatches && <NoMatches query={query} />}
      <SearchScope request={request} />
    </QueryFallback>
  );
}

/** Home's search results: stores by name, then items in the open stores. */
export function SearchResults({
  query,
  stores,
}: {
  query: string;
  stores: NearbyStore[] | undefined;
}) {
  const { t } = useLocale();
  const { deliveryAddress } = useAddresses();
  const [visibleStoreCount, setVisibleStoreCount] = useState(STORE_MATCHES_PER_PAGE);
  const searchStores = useMemo(() => createItemSearch(stores ?? []), [stores]);
  const storeMatches = searchStores(query);
  const isTyping = useDebouncedValue(query, TYPING_DEBOUNCE_MS) !== query;
  return (
    <>
      {storeMatches.slice(0, visibleStoreCount).map((store) => (
        <StoreCard key={store.id} store={store} />
      ))}
      {storeMatches.length > visibleStoreCount && (
        <Button
          variant="link"
          label={t('search.moreNamedStores')}
          onPress={() => setVisibleStoreCount(visibleStoreCount * 3)}
        />
      )}
      {isTyping ? (
        <Skeleton />
      ) : (
        <ItemResults
          key={`${deliveryAddress?.id}/${query}`}
          query={query}
          hasStoreMatches={storeMatches.length > 0}
        />
      )}
    </>
  );
}
