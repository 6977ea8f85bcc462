import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { Item } from '@/domain/catalogue/item';
import type { StoreType } from '@/domain/stores/store';
import { useItemBrowser } from '@/hooks/catalogue/useItemBrowser';
import type { usePriceDrafts } from '@/hooks/catalogue/usePriceDrafts';

import { NoMatches } from '../search/NoMatches';
import { getEntryId, List } from '../ui/List';
import { SearchBox } from '../ui/SearchBox';
import { PriceRow } from './PriceRow';

interface PriceEntryListProps {
  items: Item[];
  storeType: StoreType;
  priceDrafts: ReturnType<typeof usePriceDrafts>;
  searchLabel: string;
  /** Keeps `items` in their given order instead of sorting them by category and name. */
  keepsOrder?: boolean;
  header: ReactNode;
  emptyState: ReactNode;
}

/** A list of price inputs, in which the keyboard's Next key moves to the following row. */
export function PriceEntryList({
  items,
  storeType,
  priceDrafts,
  searchLabel,
  keepsOrder = false,
  header,
  emptyState,
}: PriceEntryListProps) {
  const { query, visibleItems, searchBoxProps } = useItemBrowser(items);
  const rows = keepsOrder && !query ? items : visibleItems;
  const listRef = useRef<FlashListRef<Item>>(null);
  const [inputs] = useState(() => new Map<string, TextInput>());

  const focusNextRow = useCallback(
    (item: Item) => {
      const index = rows.indexOf(item) + 1;
      const nextItem = rows[index];
      if (!nextItem) return Keyboard.dismiss();
      inputs.get(nextItem.id)?.focus();
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.4 });
    },
    [rows, inputs],
  );

  return (
    <List
      ref={listRef}
      separator="line"
      data={rows}
      keyExtractor={getEntryId}
      renderItem={({ item }) => (
        // The key keeps a focused input from being recycled into another item's row.
        <PriceRow
          key={item.id}
          item={item}
          storeType={storeType}
          draft={priceDrafts.drafts[item.id]}
          inputs={inputs}
          onChangeDraft={priceDrafts.setDraft}
          onNext={focusNextRow}
        />
      )}
      header={
        items.length > 0 && (
          <>
            <SearchBox label={searchLabel} {...searchBoxProps} />
            {header}
          </>
        )
      }
      emptyState={items.length > 0 ? <NoMatches query={query} /> : emptyState}
    />
  );
}
