import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorName, COLORS } from '@/constants/tokens';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useIsOnline } from '@/state/connection';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { surface: 'border-ink bg-ink', color: 'brand' },
  brand: { surface: 'border-brand bg-brand', color: 'ink' },
  outline: { surface: 'border-ink', color: 'ink' },
  outlineOnDark: { surface: 'border-page', color: 'page' },
  danger: { surface: 'border-danger', color: 'danger' },
  link: { surface: 'border-transparent', color: 'ink' },
} satisfies Record<string, { surface: string; color: ColorName }>;

const DISABLED = { surface: 'border-unavailable bg-unavailable', color: 'secondary' } as const;

const SIZES = {
  regular: 'min-h-14 rounded-control px-3 py-2',
  compact: 'min-h-12 min-w-12 rounded-sheet px-4 py-1',
};

interface ButtonProps {
  /** Shown, and spoken unless `spokenLabel` adds context. */
  label: string;
  spokenLabel?: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Disables the button while the phone is offline. */
  needsConnection?: boolean;
  className?: string;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isPending = false,
  needsConnection = false,
  className = '',
}: ButtonProps) {
  const isOnline = useIsOnline();
  const { isNarrow, isShort } = useTextLayout();
  const hasRoomForIcon = !(isNarrow && isShort);
  const isUnavailable = isDisabled || (needsConnection && !isOnline);
  const isLink = variant === 'link';
  const { surface, color } = isUnavailable ? DISABLED : VARIANTS[variant];
  const shape = isLink ? 'min-h-12 min-w-12' : `border-2 ${SIZES[size]} ${surface}`;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={isPending}
      disabled={isUnavailable || isPending}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 active:opacity-70 ${shape} ${className}`}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={COLORS[color]} />
      ) : (
        icon && hasRoomForIcon && <Icon name={icon} color={color} size={22} />
      )}
      <Text
        weight="semibold"
        size={isLink ? 'small' : 'body'}
        color={color}
        className={`shrink text-center ${isLink && !isUnavailable ? 'underline' : ''}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isPending'> {
  action: { run: () => unknown; isPending: boolean };
}

/** A button for an action that needs the server. */
export function ActionButton({ action, ...props }: ActionButtonProps) {
  return <Button needsConnection onPress={action.run} isPending={action.isPending} {...props} />;
}
