import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { formatAmountWithCount } from '@/domain/catalogue/units';
import { getItemDisplayName } from '@/domain/goods';
import { formatShelfPrice } from '@/domain/money';
import type { Order, OrderLine } from '@/domain/orders/order';
import { useLocale } from '@/hooks/useLocale';
import { toggleLinePacked, useIsLinePacked } from '@/state/ownerOrders';

import { Button } from '../ui/Button';
import { Checkmark } from '../ui/Checkmark';
import { Row } from '../ui/Layout';
import { Caption, Text } from '../ui/Text';

export function PackingLine({ order, line }: { order: Order; line: OrderLine }) {
  const { t, language } = useLocale();
  const isPacked = useIsLinePacked(order.id, line.itemId);
  const name = getItemDisplayName(line.nameSnapshot, language);
  const description = (
    <View className="shrink">
      <Text weight="semibold">{name}</Text>
      <Caption>{`${formatAmountWithCount(line.unitSnapshot, line.quantity, language)} · ${formatShelfPrice(line.priceSnapshot * line.quantity)}`}</Caption>
    </View>
  );
  if (order.closedAt !== null) return <View testID="order-line">{description}</View>;

  return (
    <Row
      testID="order-line"
      trailing={
        <Button
          needsConnection
          variant="link"
          label={t('owner.missing')}
          spokenLabel={`${t('owner.missing')} ${name}`}
          onPress={() =>
            router.push({
              pathname: '/order-line',
              params: { orderId: order.id, itemId: line.itemId },
            })
          }
        />
      }
    >
      <Pressable
        role="checkbox"
        aria-checked={isPacked}
        onPress={() => toggleLinePacked(order.id, line.itemId)}
        className="min-h-12 flex-row items-center gap-3 active:opacity-70"
      >
        <Checkmark isChecked={isPacked} />
        {description}
      </Pressable>
    </Row>
  );
}
