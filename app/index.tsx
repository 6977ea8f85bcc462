import { Redirect } from 'expo-router';

import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { useUserQuery } from '@/hooks/account/useUserQuery';
import { useLocale } from '@/hooks/useLocale';
import { useSessionState } from '@/state/session';

export default function StartRoute() {
  const { t } = useLocale();
  const { userId, activeRole, pendingStoreSlug } = useSessionState();
  const userQuery = useUserQuery();
  const isOwner = activeRole === 'owner';

  if (!userId) return <Redirect href="/welcome" />;
  if (!userQuery.data) return <LoadingScreen isTab title={t('common.appName')} query={userQuery} />;
  if (pendingStoreSlug && userQuery.data.roles.length > 0)
    return <Redirect href={`/s/${encodeURIComponent(pendingStoreSlug)}`} />;
  if (!userQuery.data.roles.includes(activeRole)) {
    return <Redirect href={isOwner ? '/store-setup' : '/customer-setup'} />;
  }
  return <Redirect href={isOwner ? '/store-orders' : '/stores'} />;
}
