import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/frame/Screen';
import { ItemFields } from '@/components/inventory/ItemFields';
import { OwnCatalogue, type OwnCatalogueData } from '@/components/inventory/OwnCatalogue';
import { PhotoField } from '@/components/inventory/PhotoField';
import { ActionButton } from '@/components/ui/Button';
import { useItemForm } from '@/hooks/catalogue/useItemForm';
import { useLocale } from '@/hooks/useLocale';

export default function ItemScreen() {
  const { t } = useLocale();
  return (
    <OwnCatalogue title={t('item.editTitle')} renderScreen={(data) => <ItemEditor {...data} />} />
  );
}

function ItemEditor({ store, items }: OwnCatalogueData) {
  const { t } = useLocale();
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const item = items.find(({ id }) => id === itemId);
  const { form, newPhoto, setNewPhoto, save, remove } = useItemForm(item, items);
  return (
    <Screen
      title={t(itemId ? 'item.editTitle' : 'item.newTitle')}
      footer={<ActionButton label={t('item.save')} action={save} />}
    >
      <ItemFields form={form} items={items} />
      <PhotoField
        form={form}
        storeType={store.type}
        photoId={item?.photoId ?? null}
        newPhoto={newPhoto}
        onChange={setNewPhoto}
      />
      {item && (
        <ActionButton variant="danger" icon="trash-2" label={t('item.delete')} action={remove} />
      )}
    </Screen>
  );
}
