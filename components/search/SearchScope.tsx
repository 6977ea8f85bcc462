import type { useCrossStoreRequest } from '@/hooks/stores/useCrossStoreRequest';
import { useLocale } from '@/hooks/useLocale';
import { describeError } from '@/translation/describeError';

import { ErrorBanner } from '../ui/Banner';
import { LoadMoreButton } from '../ui/List';
import { Caption } from '../ui/Text';

/** Says when only the nearest stores were searched, and offers the next ones. */
export function SearchScope({ request }: { request: ReturnType<typeof useCrossStoreRequest> }) {
  const { t } = useLocale();
  if (!request.pagination.hasMore) return null;
  return (
    <>
      <Caption className="text-center">
        {t('search.scope', { count: request.searchedCount })}
      </Caption>
      {request.query.status === 'failed' && (
        <ErrorBanner message={describeError(t, request.query.error)} />
      )}
      <LoadMoreButton pagination={request.pagination} label={t('search.moreStores')} />
    </>
  );
}
