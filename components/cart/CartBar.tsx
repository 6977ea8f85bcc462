import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { calculateCartTotal, countUnits } from '@/domain/cart/cart';
import { formatRupees } from '@/domain/money';
import { useLocale } from '@/hooks/useLocale';
import { useCart } from '@/state/cart';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function CartBar() {
  const { t } = useLocale();
  const lines = useCart((cart) => cart.lines);
  if (lines.length === 0) return null;
  return (
    <Pressable
      testID="cart-bar"
      role="button"
      onPress={() => router.push('/cart')}
      className="mx-gutter mb-4 mt-2 min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded-control bg-ink px-4 py-2 active:opacity-70"
    >
      <Text weight="semibold" color="page">
        {`${t('common.itemCount', { count: countUnits(lines) })} · ${formatRupees(calculateCartTotal(lines))}`}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text weight="semibold" color="brand">
          {t('cart.view')}
        </Text>
        <Icon name="chevron-right" color="brand" />
      </View>
    </Pressable>
  );
}
