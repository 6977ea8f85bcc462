import type { QueryResult } from '@/hooks/useLiveQuery';

import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from './Screen';

/** Stands for a screen whose `query` has no data yet. */
export function LoadingScreen({
  title,
  query,
  isTab,
}: {
  title: string;
  query: QueryResult<unknown>;
  isTab?: boolean;
}) {
  return (
    <Screen title={title} isTab={isTab}>
      <QueryFallback query={query} />
    </Screen>
  );
}
