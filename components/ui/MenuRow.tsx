import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Caption, Text } from './Text';

interface MenuRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  onPress: () => unknown;
}

export function MenuRow({ icon, label, detail, onPress }: MenuRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-1 rounded-card border border-hairline p-3 active:opacity-70"
    >
      <Row
        className="flex-1"
        leading={
          <View className="h-11 w-11 items-center justify-center rounded-control bg-tint">
            <Icon name={icon} size={22} />
          </View>
        }
      >
        <Text weight="semibold">{label}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </Row>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
