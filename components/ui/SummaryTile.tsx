import { View } from 'react-native';

import type { FontSize } from '@/constants/tokens';

import { Caption, Text } from './Text';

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
      className="grow justify-between rounded-card border border-hairline bg-soft p-3.5"
    >
      <Caption>{label}</Caption>
      <Text size={size} weight="bold">
        {value}
      </Text>
    </View>
  );
}
