import { router } from 'expo-router';

import { Screen } from '@/components/frame/Screen';
import { StoreComparisons } from '@/components/search/StoreComparisons';
import { StepProgress } from '@/components/ui/StepProgress';
import type { Store } from '@/domain/stores/store';
import { useLocale } from '@/hooks/useLocale';
import { shoppingListState } from '@/state/cart';

function openMatches(store: Store) {
  router.push({ pathname: '/shopping-list/matches', params: { storeId: store.id } });
}

export default function ListStoresScreen() {
  const { t } = useLocale();
  const { text } = shoppingListState.useStore();
  return (
    <Screen title={t('list.chooseStore')}>
      <StepProgress step={2} stepCount={3} />
      <StoreComparisons
        basket={{ listText: text }}
        actionLabel={t('list.chooseThisStore')}
        onChoose={openMatches}
      />
    </Screen>
  );
}
