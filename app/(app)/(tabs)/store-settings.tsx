import { router } from 'expo-router';

import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { Screen } from '@/components/frame/Screen';
import {
  OfflineUntilTomorrowButton,
  OnlineHeader,
  StoreOfflineBanner,
} from '@/components/stores/OnlineControls';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAdapters } from '@/contexts/AdaptersContext';
import { formatPriceListCsv } from '@/domain/priceList';
import { useOwnStore } from '@/hooks/stores/useOwnStore';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { fetchCatalogueItems } from '@/services/catalogue';
import { formatRating, formatStoreHours } from '@/translation/formatters';

export default function StoreSettingsScreen() {
  const { t } = useLocale();
  const { sharing } = useAdapters();
  const query = useOwnStore();
  const exportItems = useAction(async (storeId: string) =>
    sharing.shareCsvFile(
      'thaila-price-list.csv',
      formatPriceListCsv(await fetchCatalogueItems(storeId)),
    ),
  );
  const store = query.data;
  if (!store) return <LoadingScreen isTab title={t('tabs.store')} query={query} />;

  return (
    <Screen isTab header={<OnlineHeader />}>
      <StoreOfflineBanner />
      <MenuRow
        icon="share-2"
        label={t('share.title')}
        detail={t('share.hint')}
        onPress={() => router.push('/share')}
      />
      <MenuRow
        icon="star"
        label={t('reviews.title')}
        detail={formatRating(t, store)}
        onPress={() => router.push(`/reviews/${store.id}`)}
      />
      <MenuRow
        icon="clock"
        label={t('hours.title')}
        detail={formatStoreHours(t, store)}
        onPress={() => router.push('/hours')}
      />
      <MenuRow
        icon="home"
        label={t('settings.details')}
        detail={`${t(`stores.types.${store.type}`)} · ${store.addressText}`}
        onPress={() => router.push('/store-details')}
      />
      <MenuRow
        icon="download"
        label={t('settings.exportItems')}
        detail={exportItems.isPending ? t('common.loading') : undefined}
        onPress={() => exportItems.run(store.id)}
      />
      <MenuRow icon="slash" label={t('blocked.title')} onPress={() => router.push('/blocked')} />
      <OfflineUntilTomorrowButton store={store} />
    </Screen>
  );
}
