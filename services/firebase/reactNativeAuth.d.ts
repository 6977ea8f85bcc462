import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this under its "react-native" condition but omits it from its default types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
