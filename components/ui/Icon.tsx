import Feather from '@expo/vector-icons/Feather';

import { type ColorName, COLORS } from '@/constants/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'ink', size = 24 }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={COLORS[color]} />;
}
