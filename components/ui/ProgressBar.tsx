import { View } from 'react-native';

import { Caption } from './Text';

export function ProgressBar({
  label,
  value,
  maximum,
}: {
  label: string;
  value: number;
  maximum: number;
}) {
  return (
    <View className="gap-1.5">
      <Caption>{label}</Caption>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maximum}
        aria-valuenow={value}
        className="h-2.5 overflow-hidden rounded-full bg-unavailable"
      >
        <View
          className="h-full rounded-full bg-ink"
          style={{ width: `${(value / maximum) * 100}%` }}
        />
      </View>
    </View>
  );
}
