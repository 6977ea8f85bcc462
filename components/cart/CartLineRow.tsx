import { View } from 'react-native';

import type { CartLine, CartStore, RequestedLine } from '@/domain/cart/cart';
import type { LineConflict } from '@/domain/cart/lineConflict';
import type { Item } from '@/domain/catalogue/item';
import { formatAmount } from '@/domain/catalogue/units';
import { getItemDisplayName } from '@/domain/goods';
import { formatShelfPrice } from '@/domain/money';
import type { StoreType } from '@/domain/stores/store';
import { useLocale } from '@/hooks/useLocale';
import { changeCartQuantity } from '@/state/cart';
import { formatRequestedLine } from '@/translation/orderText';

import { ItemLabel } from '../inventory/ItemLabel';
import { ItemTile } from '../inventory/ItemTile';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Columns, Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { CartQuantity } from './CartQuantity';

// Below this, the minus button removes a line quickly enough.
const MIN_QUANTITY_FOR_REMOVE_LINK = 5;

interface ConflictProps {
  line: CartLine;
  conflict: LineConflict;
  onResolve: (conflict: LineConflict) => void;
}

function ConflictBanner({ line, conflict, onResolve }: ConflictProps) {
  const { t, language } = useLocale();
  const name = getItemDisplayName(line.name, language);
  const removeProps = {
    size: 'compact',
    label: t('common.remove'),
    spokenLabel: t('cart.removeItem', { name }),
  } as const;

  if (conflict.kind !== 'changed') {
    return (
      <Banner tone="danger" icon="x-circle" title={t(`cart.conflict.${conflict.kind}`, { name })}>
        <Button {...removeProps} variant="danger" onPress={() => onResolve(conflict)} />
      </Banner>
    );
  }

  const formatOffer = (offer: Pick<CartLine, 'name' | 'price' | 'unit'>) =>
    (line.name === conflict.name ? '' : `${offer.name}, `) +
    t('cart.priceForUnit', {
      price: formatShelfPrice(offer.price),
      unit: formatAmount(offer.unit, 1, language),
    });
  return (
    <Banner
      tone="notice"
      icon="alert-circle"
      title={t('cart.conflict.changed', { name })}
      message={t('cart.wasNow', { before: formatOffer(line), after: formatOffer(conflict) })}
    >
      <Columns minWidth={110}>
        <Button
          {...removeProps}
          variant="outline"
          onPress={() => changeCartQuantity(line, -line.quantity)}
        />
        <Button
          size="compact"
          label={t('cart.keep')}
          spokenLabel={t('cart.keepItem', { name })}
          onPress={() => onResolve(conflict)}
        />
      </Columns>
    </Banner>
  );
}

interface CartLineRowProps extends Omit<ConflictProps, 'conflict'> {
  store: CartStore;
  storeType: StoreType;
  item: Item | undefined;
  conflict: LineConflict | undefined;
  substituteFor: RequestedLine | undefined;
}

export function CartLineRow({
  store,
  storeType,
  line,
  item,
  conflict,
  substituteFor,
  onResolve,
}: CartLineRowProps) {
  const { t, language } = useLocale();
  return (
    <View testID="cart-line" className="gap-2 border-b border-hairline pb-3">
      <Row
        leading={<ItemTile item={item ?? line} storeType={storeType} />}
        trailing={!conflict && <CartQuantity store={store} line={line} />}
      >
        <ItemLabel item={line} quantity={line.quantity} />
      </Row>
      {!conflict && line.quantity >= MIN_QUANTITY_FOR_REMOVE_LINK && (
        <Button
          variant="link"
          className="-my-2 self-end"
          label={t('common.remove')}
          spokenLabel={t('cart.removeItem', { name: getItemDisplayName(line.name, language) })}
          onPress={() => changeCartQuantity(line, -line.quantity)}
        />
      )}
      {substituteFor && (
        <Pill
          tone="notice"
          label={t('cart.insteadOf', { line: formatRequestedLine(substituteFor, language) })}
        />
      )}
      {conflict && <ConflictBanner line={line} conflict={conflict} onResolve={onResolve} />}
    </View>
  );
}
