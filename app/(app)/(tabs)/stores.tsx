import { useState } from 'react';

import { DeliveryHeader } from '@/components/account/DeliveryHeader';
import { CartBar } from '@/components/cart/CartBar';
import { Screen } from '@/components/frame/Screen';
import { HomeShortcuts } from '@/components/orders/HomeShortcuts';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { NoStores } from '@/components/stores/NoStores';
import { StoreCard } from '@/components/stores/StoreCard';
import { StoreFilters } from '@/components/stores/StoreFilters';
import { getEntryId, List, LoadMoreButton } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { useStoreList } from '@/hooks/stores/useStoreList';
import { useLocale } from '@/hooks/useLocale';

export default function StoresScreen() {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const [hasFocusedSearch, setHasFocusedSearch] = useState(false);
  const query = searchText.trim();
  const list = useStoreList(query !== '');

  return (
    <Screen isTab isList header={<DeliveryHeader />}>
      <List
        separator="gap"
        data={query ? [] : list.stores}
        keyExtractor={getEntryId}
        renderItem={({ item }) => <StoreCard store={item} />}
        header={
          <>
            <SearchBox
              label={t('stores.search')}
              value={searchText}
              onChangeText={setSearchText}
              onFocus={() => setHasFocusedSearch(true)}
            />
            {!query && hasFocusedSearch && <SearchSuggestions onSelect={setSearchText} />}
            {!query && <HomeShortcuts />}
            {!query && <StoreFilters list={list} />}
          </>
        }
        emptyState={
          query ? (
            <SearchResults query={query} stores={list.nearby.data} />
          ) : (
            <NoStores list={list} />
          )
        }
        footer={
          !query && <LoadMoreButton pagination={list.pagination} label={t('stores.showAll')} />
        }
      />
      <CartBar />
    </Screen>
  );
}
