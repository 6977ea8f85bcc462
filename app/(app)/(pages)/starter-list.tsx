import { useMemo } from 'react';

import { Screen } from '@/components/frame/Screen';
import { OwnCatalogue, type OwnCatalogueData } from '@/components/inventory/OwnCatalogue';
import { PriceEntryList } from '@/components/inventory/PriceEntryList';
import { ActionButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Caption } from '@/components/ui/Text';
import { getUnstockedStarterItems } from '@/domain/catalogue/starterItems';
import { useNewItemIds } from '@/hooks/catalogue/useNewItemIds';
import { usePriceDrafts } from '@/hooks/catalogue/usePriceDrafts';
import { useLocale } from '@/hooks/useLocale';

export default function StarterListScreen() {
  const { t } = useLocale();
  return (
    <OwnCatalogue title={t('starter.title')} renderScreen={(data) => <StarterList {...data} />} />
  );
}

function StarterList({ store, items }: OwnCatalogueData) {
  const { t, language } = useLocale();
  const getNewItemId = useNewItemIds();
  const starterItems = useMemo(
    () => getUnstockedStarterItems(store.type, items, language),
    [store.type, items, language],
  );
  const priceDrafts = usePriceDrafts({
    items: starterItems,
    createWrite: ({ id, name, category, unit }, price) => ({
      kind: 'create',
      id: getNewItemId(id),
      fields: { name, category, unit, price },
    }),
    closesOnSave: true,
  });
  const count = priceDrafts.changeCount;

  return (
    <Screen
      isList
      title={t('starter.title')}
      footer={
        count > 0 && <ActionButton label={t('starter.add', { count })} action={priceDrafts.save} />
      }
    >
      <PriceEntryList
        keepsOrder
        items={starterItems}
        storeType={store.type}
        priceDrafts={priceDrafts}
        searchLabel={t('starter.search')}
        header={<Caption>{t('starter.hint')}</Caption>}
        emptyState={<EmptyState illustration="basket" title={t('starter.allAdded')} />}
      />
    </Screen>
  );
}
