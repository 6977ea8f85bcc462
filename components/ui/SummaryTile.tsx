import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { FontSize } from '@/constants/tokens';

import { Caption, Text } from './Text';

/** Two tiles side by side, which stack when a value needs the room. */
export function SummaryTilePair({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

export function SummaryTile({
  label,
  value,
  size = 'title',
}: {
  label: string;
  value: string;
  size?: FontSize;
}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="min-w-[45%] max-w-full grow justify-between rounded-card border border-hairline bg-soft p-3.5"
    >
      <Caption>{label}</Caption>
      <Text size={size} weight="bold">
        {value}
      </Text>
    </View>
  );
}
