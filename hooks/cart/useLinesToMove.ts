import { pick } from 'es-toolkit';

import {
  createCartLine,
  EMPTY_CART,
  type RequestedLine,
  toRequestedLine,
} from '@/domain/cart/cart';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { getOriginalLines } from '@/domain/orders/lines';
import { createOrderQuery } from '@/services/orders';
import { useCart } from '@/state/cart';

import { useCatalogue } from '../catalogue/useCatalogue';
import { type QueryResult, useLiveQuery } from '../useLiveQuery';

export type MoveSource = { storeId: string; orderId?: string; itemId?: string };

/** Returns what to look for in other stores: an order's lines, or the cart at `storeId` plus `itemId`. */
export function useLinesToMove({ storeId, orderId, itemId }: MoveSource) {
  const cart = useCart();
  const orderQuery = useLiveQuery(orderId ? createOrderQuery(orderId) : null);
  const catalogue = useCatalogue(itemId ? storeId : undefined);
  const order = orderQuery.data ?? undefined;

  const includesCurrentCart = !orderId && cart.store?.id === storeId;
  const cartLines = includesCurrentCart ? cart.lines : [];
  const extraItem = catalogue.data?.find(
    (item) => item.id === itemId && !cartLines.some((line) => line.itemId === itemId),
  );
  const missingLines = includesCurrentCart
    ? cart.missingNames.map((name) => ({
        name: name.slice(0, MAX_TEXT_LENGTH.itemName),
        unit: '',
        quantity: 1,
      }))
    : [];
  const lines = [
    ...cartLines,
    ...missingLines,
    ...(extraItem ? [createCartLine(extraItem, 1)] : []),
  ].map((line) => pick(line, ['name', 'unit', 'quantity']));

  const query: QueryResult<RequestedLine[]> = orderId
    ? { ...orderQuery, data: order && getOriginalLines(order).map(toRequestedLine) }
    : { ...catalogue, data: itemId && !catalogue.data ? undefined : lines };
  const instructions = pick(order ?? (includesCurrentCart ? cart : EMPTY_CART), [
    'note',
    'missingItemPolicy',
  ]);
  return { query, order, instructions, includesCurrentCart };
}
