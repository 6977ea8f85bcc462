import { useMemo } from 'react';

import { Screen } from '@/components/frame/Screen';
import { NoItems } from '@/components/inventory/NoItems';
import { OwnCatalogue, type OwnCatalogueData } from '@/components/inventory/OwnCatalogue';
import { PriceEntryList } from '@/components/inventory/PriceEntryList';
import { ActionButton } from '@/components/ui/Button';
import { useAdapters } from '@/contexts/AdaptersContext';
import { fromQuotedPrice, toQuotedItem } from '@/domain/catalogue/looseGoods';
import { getStoreLink } from '@/domain/stores/store';
import { usePriceDrafts } from '@/hooks/catalogue/usePriceDrafts';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { formatPriceMessage } from '@/translation/priceMessage';

export default function PricesScreen() {
  const { t } = useLocale();
  return (
    <OwnCatalogue title={t('prices.title')} renderScreen={(data) => <PriceEditor {...data} />} />
  );
}

function PriceEditor({ store, items }: OwnCatalogueData) {
  const { t, language } = useLocale();
  const { sharing, linkOrigin } = useAdapters();
  const quotedItems = useMemo(() => items.map(toQuotedItem), [items]);
  const priceDrafts = usePriceDrafts({
    items: quotedItems,
    createWrite(quotedItem, quotedPrice) {
      const item = items.find(({ id }) => id === quotedItem.id) ?? quotedItem;
      return { kind: 'update', id: item.id, fields: { price: fromQuotedPrice(item, quotedPrice) } };
    },
    closesOnSave: false,
  });
  const share = useAction(() =>
    sharing.shareText(
      formatPriceMessage(
        t,
        { storeName: store.name, link: getStoreLink(linkOrigin, store), items: quotedItems },
        language,
      ),
    ),
  );
  const footer =
    priceDrafts.changeCount > 0 ? (
      <ActionButton
        label={t('prices.save', { count: priceDrafts.changeCount })}
        action={priceDrafts.save}
      />
    ) : (
      <ActionButton
        needsConnection={false}
        variant="outline"
        icon="share-2"
        label={t('prices.share')}
        action={share}
      />
    );

  return (
    <Screen isList title={t('prices.title')} footer={items.length > 0 && footer}>
      <PriceEntryList
        items={quotedItems}
        storeType={store.type}
        priceDrafts={priceDrafts}
        searchLabel={t('inventory.search')}
        header={null}
        emptyState={<NoItems />}
      />
    </Screen>
  );
}
