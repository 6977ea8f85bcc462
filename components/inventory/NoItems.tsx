import { useLocale } from '@/hooks/useLocale';

import { EmptyState } from '../ui/EmptyState';

export function NoItems() {
  const { t } = useLocale();
  return (
    <EmptyState
      illustration="basket"
      title={t('inventory.empty')}
      message={t('inventory.emptyHint')}
    />
  );
}
