import { Redirect } from 'expo-router';

import { Checkout } from '@/components/cart/Checkout';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUser } from '@/contexts/UserContext';
import { goBack } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useCart } from '@/state/cart';

export default function CartScreen() {
  const { t } = useLocale();
  const store = useCart((cart) => cart.store);
  // An owner can fill a cart from a store link before having a customer profile.
  if (!useUser().roles.includes('customer')) return <Redirect href="/customer-setup" />;
  if (store) return <Checkout key={store.id} cartStore={store} />;
  return (
    <Screen
      title={t('cart.title')}
      footer={<Button label={t('cart.keepShopping')} onPress={goBack} />}
    >
      <EmptyState illustration="basket" title={t('cart.empty')} message={t('cart.emptyHint')} />
    </Screen>
  );
}
