import { View } from 'react-native';

import {
  getStoreAvailability,
  getTomorrowOpeningTime,
  isStoreSwitchedOn,
} from '@/domain/stores/availability';
import type { Store } from '@/domain/stores/store';
import { useOwnStore, useUpdateOwnStore } from '@/hooks/stores/useOwnStore';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useIsOnline } from '@/state/connection';
import { formatDateTime } from '@/translation/dates';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Switch } from '../ui/Switch';
import { Heading, Text } from '../ui/Text';

export function OnlineHeader() {
  const { t } = useLocale();
  const { isShort, isNarrow } = useTextLayout();
  const now = useNow();
  const isPhoneOnline = useIsOnline();
  const store = useOwnStore().data;
  const update = useUpdateOwnStore();
  if (!store) return <View className="h-14" />;

  const availability = getStoreAvailability(store, now);
  const time = availability.state === 'closed' ? formatDateTime(t, availability.opensAt) : '';
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <View className="flex-1">
        {!isShort && (
          <Heading size={isNarrow ? 'large' : 'title'} weight="bold">
            {store.name}
          </Heading>
        )}
        <Text size="small" aria-live="polite">
          {t(`settings.availability.${availability.state}`, { time })}
        </Text>
      </View>
      <Switch
        spokenLabel={t('settings.takingOrders')}
        isOn={isStoreSwitchedOn(store, now)}
        isDisabled={!isPhoneOnline}
        isPending={update.isPending}
        onChange={(isOnline) => update.run({ isOnline, offlineUntil: null })}
      />
    </View>
  );
}

export function StoreOfflineBanner() {
  const { t } = useLocale();
  const now = useNow();
  const store = useOwnStore().data;
  const update = useUpdateOwnStore();
  if (!store || isStoreSwitchedOn(store, now)) return null;
  return (
    <Banner tone="notice" icon="moon" title={t('settings.offlineHint')}>
      <Button
        needsConnection
        size="compact"
        label={t('settings.goOnline')}
        isPending={update.isPending}
        onPress={() => update.run({ isOnline: true, offlineUntil: null })}
      />
    </Banner>
  );
}

export function OfflineUntilTomorrowButton({ store }: { store: Store }) {
  const { t } = useLocale();
  const update = useUpdateOwnStore();
  if (!isStoreSwitchedOn(store, useNow())) return null;
  return (
    <Button
      needsConnection
      variant="outline"
      icon="moon"
      label={t('settings.offlineUntilTomorrow')}
      isPending={update.isPending}
      onPress={() => update.run({ offlineUntil: getTomorrowOpeningTime(store, Date.now()) })}
    />
  );
}
