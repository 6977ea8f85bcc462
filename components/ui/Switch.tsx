import { ActivityIndicator, Pressable, View } from 'react-native';

import { COLORS } from '@/constants/tokens';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption, Text } from './Text';

interface SwitchProps {
  spokenLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  isDisabled?: boolean;
  isPending?: boolean;
}

export function Switch({
  spokenLabel,
  isOn,
  onChange,
  isDisabled = false,
  isPending = false,
}: SwitchProps) {
  const activeTrack = isDisabled ? 'border-field bg-field' : 'border-ink bg-ink';
  return (
    <Pressable
      role="switch"
      aria-label={spokenLabel}
      aria-checked={isOn}
      disabled={isDisabled || isPending}
      onPress={() => onChange(!isOn)}
      className={`h-12 w-[76px] justify-center rounded-full border-2 px-1 active:opacity-70 ${
        isOn ? `items-end ${activeTrack}` : 'items-start border-field bg-unavailable'
      }`}
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-page">
        {isPending ? (
          <ActivityIndicator aria-hidden color={COLORS.ink} />
        ) : (
          <Icon name={isOn ? 'check' : 'x'} size={20} />
        )}
      </View>
    </Pressable>
  );
}

export function SwitchRow({
  label,
  hint,
  ...props
}: Omit<SwitchProps, 'spokenLabel'> & { label: string; hint?: string }) {
  return (
    <Row trailing={<Switch spokenLabel={label} {...props} />}>
      <Text weight="semibold">{label}</Text>
      {hint ? <Caption>{hint}</Caption> : null}
    </Row>
  );
}
