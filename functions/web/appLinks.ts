import { STORE_LINK_PATH } from '@/domain/stores/store';

import { getSetting } from '../settings';

export function getAndroidAssetLinks() {
  const packageName = getSetting('ANDROID_PACKAGE');
  const fingerprints = getSetting('ANDROID_CERT_FINGERPRINTS');
  if (!packageName || !fingerprints) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: packageName,
        sha256_cert_fingerprints: fingerprints.split(',').map((fingerprint) => fingerprint.trim()),
      },
    },
  ];
}

export function getAppleSiteAssociation() {
  const appId = getSetting('IOS_APP_ID');
  const details = appId ? [{ appIDs: [appId], components: [{ '/': `${STORE_LINK_PATH}*` }] }] : [];
  return { applinks: { details } };
}
