import { View } from 'react-native';

import { useAdapters } from '@/contexts/AdaptersContext';
import type { PinMapProps } from '@/services/adapters';

export function MapFrame(props: PinMapProps) {
  const { PinMap } = useAdapters();
  return (
    <View
      className={`overflow-hidden rounded-card border border-hairline bg-soft ${props.onPinChange ? 'h-52' : 'h-36'}`}
    >
      <PinMap {...props} />
    </View>
  );
}
