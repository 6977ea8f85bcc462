import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { distanceKm } from '@/domain/geo';
import type { Store } from '@/domain/stores/store';
import { useAddresses } from '@/hooks/account/useAddresses';
import { useContactActions } from '@/hooks/useContactActions';
import { useLocale } from '@/hooks/useLocale';
import { formatDistance, formatRating, formatStoreHours } from '@/translation/formatters';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Columns } from '../ui/Layout';
import { Text } from '../ui/Text';

export function StoreSummary({ store }: { store: Store }) {
  const { t } = useLocale();
  const { deliveryAddress } = useAddresses();
  const { callPhone, showDirections } = useContactActions();
  const distance = deliveryAddress && formatDistance(t, distanceKm(deliveryAddress, store));
  const details = compact([distance, formatStoreHours(t, store)]).map((detail) => ` · ${detail}`);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${t('reviews.title')}: ${formatRating(t, store)}${details.join('')}`}
        onPress={() => router.push(`/reviews/${store.id}`)}
        className="min-h-12 flex-row items-center justify-center gap-1.5 pb-2 active:opacity-70"
      >
        <Icon name="star" size={18} />
        <Text size="small" className="shrink">
          <Text size="small" className="underline">
            {formatRating(t, store)}
          </Text>
          {details}
        </Text>
      </Pressable>
      <Columns>
        <Button icon="phone" label={t('common.call')} onPress={() => callPhone(store.phone)} />
        <Button
          variant="outline"
          icon="navigation"
          label={t('common.directions')}
          onPress={() => showDirections(store, store.addressText)}
        />
      </Columns>
    </View>
  );
}
