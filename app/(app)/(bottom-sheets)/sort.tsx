import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { STORE_SORT_KEYS, type StoreSortKey } from '@/domain/stores/nearby';
import { goBack } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useStoreSort } from '@/state/storeSort';

function selectSortKey(sortKey: StoreSortKey) {
  useStoreSort.setState({ sortKey });
  goBack();
}

export default function SortSheet() {
  const { t } = useLocale();
  const { sortKey } = useStoreSort();
  const options = STORE_SORT_KEYS.map((key) => ({ value: key, label: t(`stores.sort.${key}`) }));
  return (
    <Sheet title={t('stores.sortTitle')}>
      <Chips
        label={t('stores.showFirst')}
        options={options}
        value={sortKey}
        onChange={selectSortKey}
      />
    </Sheet>
  );
}
