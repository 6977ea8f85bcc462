import { router } from 'expo-router';

import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/useLocale';

export default function AddItemsSheet() {
  const { t } = useLocale();
  return (
    <Sheet title={t('inventory.addItems')}>
      <MenuRow
        icon="check-square"
        label={t('starter.open')}
        detail={t('starter.hint')}
        onPress={() => router.replace('/starter-list')}
      />
      <MenuRow
        icon="plus"
        label={t('item.addOne')}
        detail={t('item.addOneHint')}
        onPress={() => router.replace('/item')}
      />
      <MenuRow
        icon="upload"
        label={t('priceList.title')}
        detail={t('priceList.hint')}
        onPress={() => router.replace('/import')}
      />
    </Sheet>
  );
}
