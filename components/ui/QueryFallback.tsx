import { range } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { QueryResult } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/useLocale';
import { useIsOnline } from '@/state/connection';
import { describeError } from '@/translation/describeError';

import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Row } from './Layout';

export function Skeleton() {
  const { t } = useLocale();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {range(3).map((index) => (
        <Card key={index}>
          <Row leading={<View className="h-[60px] w-[60px] rounded-control bg-unavailable" />}>
            <View className="h-5 w-3/4 rounded-full bg-unavailable" />
            <View className="mt-3 h-4 w-1/2 rounded-full bg-soft" />
          </Row>
        </Card>
      ))}
    </View>
  );
}

/** Shows the loading, offline or error state of a `query` that has no data, and otherwise `children`. */
export function QueryFallback({
  query,
  children,
}: PropsWithChildren<{ query: QueryResult<unknown> }>) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children;
  if (query.status === 'loading' && isOnline) return <Skeleton />;

  const hasFailed = query.status === 'failed' && isOnline;
  return (
    <EmptyState
      illustration={hasFailed ? 'warning' : 'satellite-antenna'}
      title={t('common.loadFailed')}
      message={hasFailed ? describeError(t, query.error) : t('common.loadWhenOnline')}
    >
      <Button variant="outline" icon="refresh-cw" label={t('common.retry')} onPress={query.retry} />
    </EmptyState>
  );
}
