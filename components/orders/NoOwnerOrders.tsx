import { router } from 'expo-router';

import type { OrderTab } from '@/hooks/orders/useOwnerOrders';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoOwnerOrders({ tab, isNewStore }: { tab: OrderTab; isNewStore: boolean }) {
  const { t } = useLocale();
  return (
    <EmptyState
      illustration="package"
      title={t(`owner.empty.${tab}`)}
      message={t(isNewStore ? 'owner.newStoreHint' : 'owner.emptyHint')}
    >
      {isNewStore && (
        <Button
          icon="plus"
          label={t('inventory.addItems')}
          onPress={() => router.push('/add-items')}
        />
      )}
      <Button
        variant="outline"
        icon="share-2"
        label={t('share.title')}
        onPress={() => router.push('/share')}
      />
    </EmptyState>
  );
}
