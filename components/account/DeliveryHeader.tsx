import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { useAddresses } from '@/hooks/account/useAddresses';
import { useLocale } from '@/hooks/useLocale';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function DeliveryHeader() {
  const { t } = useLocale();
  const { deliveryAddress } = useAddresses();
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/addresses')}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <Icon name="map-pin" size={28} />
      <View className="flex-1">
        <Text size="small">{t('address.deliverTo')}</Text>
        <Text size="large" weight="semibold">
          {deliveryAddress?.label ?? t('address.choose')}
        </Text>
      </View>
      <Icon name="chevron-down" />
    </Pressable>
  );
}
