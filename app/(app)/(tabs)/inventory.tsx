import { router } from 'expo-router';

import { Screen } from '@/components/frame/Screen';
import { InventoryRow } from '@/components/inventory/InventoryRow';
import { NoItems } from '@/components/inventory/NoItems';
import { OwnCatalogue, type OwnCatalogueData } from '@/components/inventory/OwnCatalogue';
import { NoMatches } from '@/components/search/NoMatches';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { getEntryId, List } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { Heading } from '@/components/ui/Text';
import { useItemBrowser } from '@/hooks/catalogue/useItemBrowser';
import { useLocale } from '@/hooks/useLocale';

export default function InventoryScreen() {
  const { t } = useLocale();
  return (
    <OwnCatalogue
      isTab
      title={t('inventory.title')}
      renderScreen={(data) => <Inventory {...data} />}
    />
  );
}

function Inventory({ store, items }: OwnCatalogueData) {
  const { t } = useLocale();
  const { query, visibleItems, searchBoxProps } = useItemBrowser(items);
  return (
    <Screen
      isTab
      isList
      title={t('inventory.title')}
      footer={
        <Button
          needsConnection
          icon="plus"
          label={t('inventory.addItems')}
          onPress={() => router.push('/add-items')}
        />
      }
    >
      <List
        separator="line"
        data={visibleItems}
        keyExtractor={getEntryId}
        renderItem={({ item }) => <InventoryRow store={store} item={item} />}
        header={
          items.length > 0 && (
            <>
              <SearchBox label={t('inventory.search')} {...searchBoxProps} />
              <Row
                trailing={
                  <Button
                    variant="outline"
                    size="compact"
                    icon="tag"
                    label={t('prices.title')}
                    onPress={() => router.push('/prices')}
                  />
                }
              >
                <Heading>{t('common.itemCount', { count: visibleItems.length })}</Heading>
              </Row>
            </>
          )
        }
        emptyState={items.length > 0 ? <NoMatches query={query} /> : <NoItems />}
      />
    </Screen>
  );
}
