import { getItemDisplayName } from '@/domain/goods';
import { useLocale } from '@/hooks/useLocale';

import { ChipBar } from '../ui/Chips';

const SUGGESTED_GOODS = ['Milk', 'Potato', 'Onion', 'Tomato', 'Paneer', 'Sugar'];

export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }) {
  const { t, language } = useLocale();
  const names = SUGGESTED_GOODS.map((name) => getItemDisplayName(name, language));
  return (
    <ChipBar
      label={t('search.suggestions')}
      options={names.map((name) => ({ value: name, label: name }))}
      value={undefined}
      onChange={onSelect}
    />
  );
}
