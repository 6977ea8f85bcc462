import { useLocalSearchParams } from 'expo-router';

import { createOrderQuery } from '@/services/orders';

import { useLiveQuery } from '../useLiveQuery';

/** Returns the order that the route's `orderId` parameter names. */
export function useRouteOrder() {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useLiveQuery(createOrderQuery(orderId));
  return { ...query, data: query.data ?? undefined };
}
