import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { createCartLine } from '@/domain/cart/cart';
import type { Item } from '@/domain/catalogue/item';
import { getItemDisplayName } from '@/domain/goods';
import type { Store } from '@/domain/stores/store';
import { useLocale } from '@/hooks/useLocale';

import { CartQuantity } from '../cart/CartQuantity';
import { ItemLabel } from '../inventory/ItemLabel';
import { ItemTile } from '../inventory/ItemTile';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';

export const StoreItemRow = memo(function StoreItemRow({
  store,
  item,
}: {
  store: Store;
  item: Item;
}) {
  const { t, language } = useLocale();
  const name = getItemDisplayName(item.name, language);
  const { photoId } = item;
  const tile = <ItemTile item={item} storeType={store.type} />;
  return (
    <Row
      testID="item-row"
      className="py-3"
      leading={
        photoId ? (
          <Pressable
            role="button"
            aria-label={t('store.viewPhoto', { name })}
            className="active:opacity-70"
            onPress={() => router.push({ pathname: '/photo', params: { photoId, name } })}
          >
            {tile}
          </Pressable>
        ) : (
          tile
        )
      }
      trailing={
        item.inStock ? (
          <CartQuantity store={store} line={createCartLine(item, 1)} />
        ) : (
          <View className="-mb-3 items-center">
            <View>
              <Pill label={t('store.outOfStock')} tone="neutral" />
            </View>
            <Button
              variant="link"
              label={t('store.findElsewhere')}
              spokenLabel={`${t('store.findElsewhere')}: ${name}`}
              onPress={() =>
                router.push({
                  pathname: '/other-stores',
                  params: { storeId: store.id, itemId: item.id },
                })
              }
            />
          </View>
        )
      }
    >
      <ItemLabel item={item} />
    </Row>
  );
});
