import type { CartLine, CartStore } from '@/domain/cart/cart';
import { getItemDisplayName } from '@/domain/goods';
import { useChangeQuantity } from '@/hooks/cart/useChangeQuantity';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLocale } from '@/hooks/useLocale';
import { useCart } from '@/state/cart';

import { Button } from '../ui/Button';
import { QuantityStepper } from './QuantityStepper';

/** Subscribes to one line's quantity, so that a tap redraws no other row. */
export function CartQuantity({ store, line }: { store: CartStore; line: CartLine }) {
  const { t, language } = useLocale();
  const changeQuantity = useChangeQuantity();
  const quantity = useCart(
    (cart) => cart.lines.find(({ itemId }) => itemId === line.itemId)?.quantity ?? 0,
  );
  // The minus button appears where Add was.
  const hasJustAppeared = useDoubleTapGuard(quantity > 0);

  function stepQuantity(difference: number) {
    if (difference > 0 || !hasJustAppeared()) void changeQuantity(store, line, difference);
  }

  if (quantity > 0) {
    return <QuantityStepper itemName={line.name} quantity={quantity} onStep={stepQuantity} />;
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
