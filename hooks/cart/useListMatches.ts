import { useMemo, useState } from 'react';

import { buildCartContents } from '@/domain/cart/contents';
import { getCatalogueSearch } from '@/domain/catalogue/catalogueSearch';
import type { Item } from '@/domain/catalogue/item';
import { type ListMatch, matchShoppingList } from '@/domain/search';
import { shoppingListState } from '@/state/cart';

export type MatchChoice = Pick<ListMatch<Item>, 'item' | 'quantity' | 'issue'>;

/** Matches the written list against `items`, with the customer's corrections applied. */
export function useListMatches(items: Item[] | undefined) {
  const { text } = shoppingListState.useStore();
  const [choicesByIndex, setChoicesByIndex] = useState<Record<number, MatchChoice>>({});
  const automaticMatches = useMemo(
    () => (items ? matchShoppingList(text, items, getCatalogueSearch(items)) : []),
    [text, items],
  );
  const matches = automaticMatches.map((match, index) => ({ ...match, ...choicesByIndex[index] }));
  return {
    matches,
    // A line with neither an item nor an issue was left out on purpose.
    contents: buildCartContents(matches.filter(({ item, issue }) => item ?? issue)),
    setChoice: (index: number, choice: MatchChoice) =>
      setChoicesByIndex({ ...choicesByIndex, [index]: choice }),
  };
}
