import { LOOPBACK_HOST, type Ports } from '@/test/emulators/settings';

/** Points the Admin SDK at the emulators, and keeps Google's auth library from probing for a cloud metadata server. */
export function getAdminEnvironment(ports: Ports) {
  return {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.hub}`,
  };
}
