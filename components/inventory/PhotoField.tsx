import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { StoreType } from '@/domain/stores/store';
import type { ItemForm } from '@/hooks/catalogue/useItemForm';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { type EncodedPhoto, type PhotoSource, pickPhoto } from '@/services/device/photos';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ItemTile } from './ItemTile';

interface PhotoFieldProps {
  form: ItemForm;
  storeType: StoreType;
  photoId: string | null;
  newPhoto: EncodedPhoto | null | undefined;
  onChange: (photo: EncodedPhoto | null) => void;
}

export function PhotoField({ form, storeType, photoId, newPhoto, onChange }: PhotoFieldProps) {
  const { t } = useLocale();
  const [name, category] = useWatch({ control: form.control, name: ['name', 'category'] });
  const item = { name, category, photoId: newPhoto === undefined ? photoId : null };
  const previewUrl = newPhoto ? `data:image/jpeg;base64,${newPhoto.full}` : undefined;
  const choosePhoto = useAction(async (source: PhotoSource) => {
    const photo = await pickPhoto(source);
    if (photo) onChange(photo);
  });
  return (
    <Card>
      <Text size="small" weight="semibold">
        {t('item.photo')}
      </Text>
      <Row
        leading={<ItemTile item={item} storeType={storeType} size={96} previewUrl={previewUrl} />}
      >
        <View className="gap-2">
          <Button
            variant="outline"
            size="compact"
            icon="camera"
            label={t('item.camera')}
            onPress={() => choosePhoto.run('camera')}
          />
          <Button
            variant="outline"
            size="compact"
            icon="image"
            label={t('item.gallery')}
            onPress={() => choosePhoto.run('gallery')}
          />
        </View>
      </Row>
      {Boolean(previewUrl ?? item.photoId) && (
        <Button variant="link" label={t('item.removePhoto')} onPress={() => onChange(null)} />
      )}
    </Card>
  );
}
