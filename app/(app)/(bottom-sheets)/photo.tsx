import { useLocalSearchParams } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { ItemTile } from '@/components/inventory/ItemTile';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER } from '@/constants/tokens';

export default function PhotoSheet() {
  const { name, photoId } = useLocalSearchParams<{ name: string; photoId: string }>();
  const { width } = useWindowDimensions();
  return (
    <Sheet title={name}>
      <ItemTile item={{ name, photoId }} storeType="general" size={width - 2 * GUTTER} />
    </Sheet>
  );
}
