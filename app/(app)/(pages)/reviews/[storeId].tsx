import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/frame/Screen';
import { ReviewCard } from '@/components/stores/ReviewCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { getEntryId, List, LoadMoreButton } from '@/components/ui/List';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SummaryTile, SummaryTilePair } from '@/components/ui/SummaryTile';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/useLocale';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { createReviewsQuery, createStoreQuery } from '@/services/stores';

export default function ReviewsScreen() {
  const { t } = useLocale();
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const store = useLiveQuery(createStoreQuery(storeId)).data;
  const reviews = usePagedQuery(createReviewsQuery(storeId));
  return (
    <Screen isList title={t('reviews.title')}>
      <List
        tabIndex={0}
        separator="gap"
        data={reviews.data}
        keyExtractor={getEntryId}
        renderItem={({ item }) => <ReviewCard review={item} />}
        header={
          store &&
          store.ratingCount > 0 && (
            <SummaryTilePair>
              <SummaryTile label={t('reviews.average')} value={store.ratingAvg.toFixed(1)} />
              <SummaryTile label={t('reviews.count')} value={String(store.ratingCount)} />
            </SummaryTilePair>
          )
        }
        emptyState={
          <QueryFallback query={reviews}>
            <EmptyState
              illustration="star"
              title={t('reviews.none')}
              message={t('reviews.noneHint')}
            />
          </QueryFallback>
        }
        footer={<LoadMoreButton pagination={reviews.pagination} />}
      />
    </Screen>
  );
}
