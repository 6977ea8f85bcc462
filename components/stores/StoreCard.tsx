import { View } from 'react-native';

import { getStoreAvailability } from '@/domain/stores/availability';
import type { NearbyStore } from '@/domain/stores/nearby';
import { openStore } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { formatDistance, formatRating } from '@/translation/formatters';

import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Caption, Text } from '../ui/Text';
import { StoreTile } from './StoreTile';

export function StoreCard({ store }: { store: NearbyStore }) {
  const { t } = useLocale();
  const { state } = getStoreAvailability(store, useNow());
  const isOpen = state === 'open';
  return (
    <PressableCard testID="store-card" isSoft={!isOpen} onPress={() => openStore(store)}>
      <Row leading={<StoreTile type={store.type} isDimmed={!isOpen} />}>
        <Text weight="semibold">{store.name}</Text>
        <Caption>{`${t(`stores.types.${store.type}`)} · ${formatDistance(t, store.distanceKm)}`}</Caption>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Icon name="star" size={18} />
          <Caption className="grow">{formatRating(t, store)}</Caption>
          <Pill label={t(`stores.availability.${state}`)} tone={isOpen ? 'success' : 'neutral'} />
        </View>
      </Row>
    </PressableCard>
  );
}
