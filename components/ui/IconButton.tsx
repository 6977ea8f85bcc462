import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  spokenLabel: string;
  onPress: () => unknown;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  spokenLabel,
  onPress,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps) {
  const fill = isDisabled ? 'bg-unavailable' : 'bg-brand';
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${isFilled ? fill : ''}`}
    >
      <Icon name={icon} size={26} />
    </Pressable>
  );
}
