import { Pressable, View } from 'react-native';

import { formatShelfPrice } from '@/domain/money';
import { openOrder } from '@/hooks/navigation';
import { useRingingOrders } from '@/hooks/orders/useRingingOrders';
import { useLocale } from '@/hooks/useLocale';
import { useTextLayout } from '@/hooks/useTextLayout';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Shown on every screen while an order is ringing. */
export function NewOrderAlert() {
  const { t } = useLocale();
  const { isShort } = useTextLayout();
  const { ringingOrders, silence } = useRingingOrders();
  const [order] = ringingOrders;
  if (!order) return null;
  return (
    <View
      testID="new-order-alert"
      aria-live="assertive"
      className="flex-row items-center gap-2 bg-ink px-gutter py-2"
    >
      <Pressable
        role="button"
        onPress={() => openOrder(order, 'owner')}
        className="min-h-12 flex-1 flex-row items-center gap-2 active:opacity-70"
      >
        <Icon name="bell" color="brand" />
        <Text size="small" weight="semibold" color="brand" className="flex-1 underline">
          {t('owner.newOrders', {
            count: ringingOrders.length,
            total: formatShelfPrice(order.total),
          })}
        </Text>
      </Pressable>
      {isShort ? (
        <IconButton isFilled icon="bell-off" spokenLabel={t('owner.silence')} onPress={silence} />
      ) : (
        <Button
          variant="outlineOnDark"
          size="compact"
          label={t('owner.silence')}
          onPress={silence}
        />
      )}
    </View>
  );
}
