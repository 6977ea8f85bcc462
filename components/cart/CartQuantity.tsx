import type { CartLine, CartStore } from '@/domain/cart/cart';
import { getItemDisplayName } from '@/domain/goods';
import { useCartActions } from '@/hooks/cart/useCartActions';
import { useLocale } from '@/hooks/useLocale';
import { useCart } from '@/state/cart';

import { Button } from '../ui/Button';
import { QuantityStepper } from './QuantityStepper';

/** Subscribes to one line's quantity, so that a tap redraws no other row. */
export function CartQuantity({ store, line }: { store: CartStore; line: CartLine }) {
  const { t, language } = useLocale();
  const { changeQuantity } = useCartActions();
  const quantity = useCart(
    (cart) => cart.lines.find(({ itemId }) => itemId === line.itemId)?.quantity ?? 0,
  );
  if (quantity > 0) {
    return (
      <QuantityStepper
        itemName={line.name}
        quantity={quantity}
        onStep={(difference) => changeQuantity(store, line, difference)}
      />
    );
  }
  return (
    <Button
      variant="outline"
      size="compact"
      icon="plus"
      label={t('cart.add')}
      spokenLabel={t('cart.addItem', { name: getItemDisplayName(line.name, language) })}
      onPress={() => changeQuantity(store, line, 1)}
    />
  );
}
