import { Pressable, View } from 'react-native';

import { ORDER_TABS, type OrderTab } from '@/hooks/orders/useOwnerOrders';
import { useLocale } from '@/hooks/useLocale';

import { Text } from '../ui/Text';

interface OrderTabsProps {
  selectedTab: OrderTab;
  counts: Record<OrderTab, number | undefined>;
  onSelect: (tab: OrderTab) => void;
}

export function OrderTabs({ selectedTab, counts, onSelect }: OrderTabsProps) {
  const { t } = useLocale();
  return (
    <View role="tablist" className="flex-row flex-wrap gap-1.5">
      {ORDER_TABS.map((tab) => (
        <Pressable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          className={`grow items-center rounded-card border px-0.5 py-1.5 active:opacity-70 ${tab === selectedTab ? 'border-ink bg-brand' : 'border-hairline bg-soft'}`}
        >
          <Text size="large" weight="semibold">
            {counts[tab] ?? '–'}
          </Text>
          <Text size="small" weight="semibold">
            {t(`owner.tabs.${tab}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
