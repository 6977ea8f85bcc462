import { NativePinMap } from '@/components/map/NativePinMap';
import { nativeNotifications } from '@/services/native/nativeNotifications';
import { nativeSharing } from '@/services/native/nativeSharing';
import { pickNativeFile } from '@/services/native/pickNativeFile';
import { secureTokenStorage } from '@/services/native/secureTokenStorage';

/** The adapters that every build on a phone uses. */
export const nativeAdapters = {
  tokenStorage: secureTokenStorage,
  notifications: nativeNotifications,
  sharing: nativeSharing,
  pickFile: pickNativeFile,
  PinMap: NativePinMap,
};
