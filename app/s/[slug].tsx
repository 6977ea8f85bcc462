import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { StorePage } from '@/components/stores/StorePage';
import { useUserQuery } from '@/hooks/account/useUserQuery';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { createStoreBySlugQuery } from '@/services/stores';
import { useSessionState, useUserId } from '@/state/session';

export default function StoreLinkScreen() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const isSignedIn = useUserId() !== null;
  const user = useUserQuery().data;
  const needsSetup = !isSignedIn || user?.roles.length === 0;
  const storeQuery = useLiveQuery(needsSetup ? null : createStoreBySlugQuery(slug));

  useEffect(() => {
    if (!needsSetup) return useSessionState.setState({ pendingStoreSlug: null });
    useSessionState.setState({ pendingStoreSlug: slug, activeRole: 'customer' });
    router.replace('/');
  }, [needsSetup, slug]);

  return <StorePage storeQuery={storeQuery} />;
}
