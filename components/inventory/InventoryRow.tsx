import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable } from 'react-native';

import type { Item } from '@/domain/catalogue/item';
import { getItemDisplayName } from '@/domain/goods';
import type { Store } from '@/domain/stores/store';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { writeItems } from '@/services/items';
import { useIsOnline } from '@/state/connection';

import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Switch } from '../ui/Switch';
import { ItemLabel } from './ItemLabel';
import { ItemTile } from './ItemTile';

interface InventoryRowProps {
  store: Store;
  item: Item;
}

function StockSwitch({ store, item }: InventoryRowProps) {
  const { t, language } = useLocale();
  const isOnline = useIsOnline();
  const setStock = useAction((inStock: boolean) =>
    writeItems(store.id, [{ kind: 'update', id: item.id, fields: { inStock } }]),
  );
  const spokenLabel = t('inventory.inStock', { name: getItemDisplayName(item.name, language) });
  return (
    <Switch
      spokenLabel={spokenLabel}
      isOn={item.inStock}
      isDisabled={!isOnline}
      isPending={setStock.isPending}
      onChange={setStock.run}
    />
  );
}

export const InventoryRow = memo(function InventoryRow({ store, item }: InventoryRowProps) {
  const { t } = useLocale();
  return (
    <Row
      testID="item-row"
      className="py-3"
      leading={<ItemTile item={item} storeType={store.type} />}
      trailing={<StockSwitch key={item.id} store={store} item={item} />}
    >
      <Pressable
        role="button"
        onPress={() => router.push({ pathname: '/item', params: { itemId: item.id } })}
        className="min-h-[60px] justify-center active:opacity-70"
      >
        <ItemLabel item={item} />
        {!item.inStock && <Pill tone="neutral" label={t('store.outOfStock')} />}
      </Pressable>
    </Row>
  );
});
