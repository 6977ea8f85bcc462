import { useLocale } from '@/hooks/useLocale';

import { EmptyState } from '../ui/EmptyState';

export function NoMatches({ query }: { query: string }) {
  const { t } = useLocale();
  return (
    <EmptyState
      illustration="magnifying-glass-tilted-left"
      title={t('search.noMatches', { query })}
      message={t('search.noMatchesHint')}
    />
  );
}
