import { NativePinMap } from '@/components/map/NativePinMap';
import type { PinMapProps } from '@/services/adapters';

/** Expo Go for iOS does not include the Google Maps SDK. */
export function ExpoGoPinMap(props: PinMapProps) {
  return <NativePinMap usesPlatformProvider {...props} />;
}
