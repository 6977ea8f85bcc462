import { AppError } from '@/domain/api/errors';
import { calculateCartTotal } from '@/domain/cart/cart';
import { buildCartContents, buildMovedContents } from '@/domain/cart/contents';
import { getCatalogueSearch } from '@/domain/catalogue/catalogueSearch';
import { MAX_ORDER_LINES } from '@/domain/limits';
import { matchShoppingList, splitShoppingList } from '@/domain/search';

import type { Handler } from '../context';
import { loadCatalogues } from './loadCatalogue';

const MAX_MISSING_NAMES = 3;
const MAX_MISSING_NAME_LENGTH = 60;

/** Summarizes how much of `basket` each store has, omitting the stores that have none of it. */
export const compareStores: Handler<'compareStores'> = async (context, { storeIds, basket }) => {
  const lineCount =
    'lines' in basket ? basket.lines.length : splitShoppingList(basket.listText).length;
  if (lineCount > MAX_ORDER_LINES) throw new AppError({ code: 'cart_full' });

  const catalogues = await loadCatalogues(context, storeIds);
  const comparisons = catalogues.map(({ storeId, items }) => {
    const search = getCatalogueSearch(items);
    const { lines, missingNames, substitutions } =
      'lines' in basket
        ? buildMovedContents(basket.lines, items, search)
        : buildCartContents(matchShoppingList(basket.listText, items, search));
    return {
      storeId,
      matchedCount: lineCount - missingNames.length,
      missingCount: missingNames.length,
      missingNames: missingNames
        .slice(0, MAX_MISSING_NAMES)
        .map((name) => name.slice(0, MAX_MISSING_NAME_LENGTH)),
      substitutionCount: substitutions.length,
      total: calculateCartTotal(lines),
    };
  });
  return comparisons.filter(({ matchedCount }) => matchedCount > 0);
};
