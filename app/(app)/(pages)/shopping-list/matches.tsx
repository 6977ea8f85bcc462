import { useLocalSearchParams } from 'expo-router';

import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { Screen } from '@/components/frame/Screen';
import { ListMatchCard } from '@/components/search/ListMatchCard';
import { Button } from '@/components/ui/Button';
import { StepProgress } from '@/components/ui/StepProgress';
import { Heading } from '@/components/ui/Text';
import { addToLines, calculateCartTotal, type CartStore } from '@/domain/cart/cart';
import { formatRupees } from '@/domain/money';
import { useFillCart } from '@/hooks/cart/useFillCart';
import { useListMatches } from '@/hooks/cart/useListMatches';
import { useCatalogue } from '@/hooks/catalogue/useCatalogue';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/useLocale';
import { createStoreQuery } from '@/services/stores';
import { cartState } from '@/state/cart';

export default function ListMatchesScreen() {
  const { t } = useLocale();
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const storeQuery = useLiveQuery(createStoreQuery(storeId));
  const catalogue = useCatalogue(storeId);
  const { matches, contents, setChoice } = useListMatches(catalogue.data);
  const fillCart = useFillCart();
  const addToCart = useAction((store: CartStore) => {
    const cart = cartState.getState();
    if (cart.store?.id !== store.id) return fillCart(store, contents);
    return fillCart(
      store,
      {
        ...cart,
        missingNames: contents.missingNames,
        lines: contents.lines.reduce(addToLines, cart.lines),
      },
      true,
    );
  });
  const store = storeQuery.data;
  const items = catalogue.data;
  if (!store || !items)
    return <LoadingScreen title={t('list.check')} query={store ? catalogue : storeQuery} />;

  const label = t('list.addToCart', { total: formatRupees(calculateCartTotal(contents.lines)) });
  return (
    <Screen
      title={t('list.check')}
      footer={<Button label={label} onPress={() => addToCart.run(store)} />}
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
