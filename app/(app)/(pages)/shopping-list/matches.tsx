import { useLocalSearchParams } from 'expo-router';

import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { Screen } from '@/components/frame/Screen';
import { ListMatchCard } from '@/components/search/ListMatchCard';
import { Button } from '@/components/ui/Button';
import { StepProgress } from '@/components/ui/StepProgress';
import { Heading } from '@/components/ui/Text';
import { calculateCartTotal } from '@/domain/cart/cart';
import { formatRupees } from '@/domain/money';
import { useCartActions } from '@/hooks/cart/useCartActions';
import { useListMatches } from '@/hooks/cart/useListMatches';
import { useCatalogue } from '@/hooks/catalogue/useCatalogue';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/useLocale';
import { createStoreQuery } from '@/services/stores';

export default function ListMatchesScreen() {
  const { t } = useLocale();
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const storeQuery = useLiveQuery(createStoreQuery(storeId));
  const catalogue = useCatalogue(storeId);
  const { matches, contents, setChoice } = useListMatches(catalogue.data);
  const { fillCart } = useCartActions();
  const store = storeQuery.data;
  const items = catalogue.data;
  if (!store || !items)
    return <LoadingScreen title={t('list.check')} query={store ? catalogue : storeQuery} />;

  const label = t('list.addToCart', { total: formatRupees(calculateCartTotal(contents.lines)) });
  return (
    <Screen
      title={t('list.check')}
      footer={<Button label={label} onPress={() => fillCart(store, contents)} />}
    >
      <StepProgress step={3} stepCount={3} />
      <Heading>{store.name}</Heading>
      {matches.map((match, index) => (
        <ListMatchCard
          key={index}
          match={match}
          items={items}
          storeType={store.type}
          onChange={(choice) => setChoice(index, choice)}
        />
      ))}
    </Screen>
  );
}
