import { xor } from 'es-toolkit';
import * as z from 'zod/mini';

import { createPersistedState } from './persistedState';

const MAX_PACKED_LINE_KEYS = 1000;

export const ownerOrdersState = createPersistedState(
  'ownerOrders',
  z.object({ silencedOrderIds: z.array(z.string()), packedLineKeys: z.array(z.string()) }),
  { silencedOrderIds: [], packedLineKeys: [] },
);

function getLineKey(orderId: string, itemId: string): string {
  return `${orderId}/${itemId}`;
}

export function useIsLinePacked(orderId: string, itemId: string): boolean {
  return ownerOrdersState.useStore((state) =>
    state.packedLineKeys.includes(getLineKey(orderId, itemId)),
  );
}

export function toggleLinePacked(orderId: string, itemId: string): void {
  const keys = xor(ownerOrdersState.getState().packedLineKeys, [getLineKey(orderId, itemId)]);
  void ownerOrdersState.update({ packedLineKeys: keys.slice(-MAX_PACKED_LINE_KEYS) });
}
