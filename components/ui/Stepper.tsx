import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  valueText: string;
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (difference: 1 | -1) => unknown;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

export function Stepper({
  valueText,
  decreaseLabel,
  increaseLabel,
  onStep,
  canDecrease = true,
  canIncrease = true,
}: StepperProps) {
  return (
    <View className="flex-row items-center justify-between rounded-full bg-tint">
      <IconButton
        isFilled
        icon="minus"
        spokenLabel={decreaseLabel}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" weight="semibold" className="min-w-8 shrink px-1 text-center">
        {valueText}
      </Text>
      <IconButton
        isFilled
        icon="plus"
        spokenLabel={increaseLabel}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
