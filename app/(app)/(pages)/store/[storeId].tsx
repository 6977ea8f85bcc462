import { useLocalSearchParams } from 'expo-router';

import { StorePage } from '@/components/stores/StorePage';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { createStoreQuery } from '@/services/stores';

export default function StoreScreen() {
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  return <StorePage storeQuery={useLiveQuery(createStoreQuery(storeId))} />;
}
