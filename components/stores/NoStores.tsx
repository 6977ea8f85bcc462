import { router } from 'expo-router';

import type { StoreList } from '@/hooks/stores/useStoreList';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';

export function NoStores({ list: { nearby, typeFilter, setTypeFilter } }: { list: StoreList }) {
  const { t } = useLocale();
  const isFiltered = typeFilter !== null && Boolean(nearby.data?.length);
  return (
    <QueryFallback query={{ ...nearby, data: nearby.isComplete ? nearby.data : undefined }}>
      <EmptyState
        illustration="round-pushpin"
        title={t(isFiltered ? 'stores.noneOfType' : 'stores.none')}
        message={t('stores.noneHint')}
      >
        {isFiltered && (
          <Button label={t('stores.clearFilter')} onPress={() => setTypeFilter(null)} />
        )}
        <Button
          variant={isFiltered ? 'outline' : 'primary'}
          icon="map-pin"
          label={t('stores.changeLocation')}
          onPress={() => router.push('/addresses')}
        />
      </EmptyState>
    </QueryFallback>
  );
}
