import { View } from 'react-native';

import { Text } from './Text';
import { type Tone, TONES } from './tones';

export function Pill({ label, tone }: { label: string; tone: Tone }) {
  const { surface, color } = TONES[tone];
  return (
    <View className={`max-w-full self-start rounded-control px-2.5 py-0.5 ${surface}`}>
      <Text size="small" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}
