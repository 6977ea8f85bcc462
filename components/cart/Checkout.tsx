import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { View } from 'react-native';

import { calculateCartTotal, type CartLine, type CartStore } from '@/domain/cart/cart';
import { formatRupees } from '@/domain/money';
import { useCheckout } from '@/hooks/cart/useCheckout';
import { useLocale } from '@/hooks/useLocale';
import { useTextLayout } from '@/hooks/useTextLayout';
import { formatItemNames } from '@/translation/formatters';

import { Screen } from '../frame/Screen';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Caption, Heading, Text } from '../ui/Text';
import { CartLineRow } from './CartLineRow';
import { ConfirmOrder } from './ConfirmOrder';
import { DeliveryOptions } from './DeliveryOptions';
import { ReadAloudButton } from './ReadAloudButton';

export function Checkout({ cartStore }: { cartStore: CartStore }) {
  const { t, language } = useLocale();
  const { isShort } = useTextLayout();
  const { cart, store, storeError, conflicts, ...checkout } = useCheckout(cartStore.id);
  const total = calculateCartTotal(cart.lines);
  const storeName = store?.name ?? cartStore.name;
  const hasUnavailableLines =
    Boolean(storeError) ||
    cart.missingNames.length > 0 ||
    conflicts.some(({ kind }) => kind !== 'changed');
  const findConflict = (line: CartLine) => conflicts.find(({ itemId }) => itemId === line.itemId);
  const confirmOrder = (
    <>
      <ErrorBanner message={checkout.blockingReason} />
      <ConfirmOrder
        addressLabel={checkout.deliveryAddress?.label}
        storeName={storeName}
        total={total}
        canSubmit={checkout.canSubmit}
        isSubmitting={checkout.isSubmitting}
        onSubmit={checkout.submit}
      />
    </>
  );

  return (
    <Screen title={t('cart.title')} footer={!isShort && confirmOrder}>
      {cart.pendingRequestId !== null && !checkout.isSubmitting && (
        <Banner
          tone="notice"
          icon="clock"
          title={t('cart.pendingTitle')}
          message={t('cart.pendingMessage')}
        />
      )}

      {cart.missingNames.length > 0 && (
        <Banner
          tone="notice"
          icon="info"
          title={t('cart.missingTitle')}
          message={formatItemNames(cart.missingNames, language)}
        />
      )}

      <Row
        className="-my-2"
        trailing={
          store && (
            <Button
              variant="link"
              label={t('cart.addMore')}
              onPress={() => router.dismissTo(`/store/${store.id}`)}
            />
          )
        }
      >
        <Heading className="py-2">{storeName}</Heading>
      </Row>
      {sortBy(cart.lines, [(line) => !findConflict(line)]).map((line) => (
        <CartLineRow
          key={line.itemId}
          store={cartStore}
          storeType={store?.type ?? 'general'}
          line={line}
          item={checkout.itemsById.get(line.itemId)}
          conflict={findConflict(line)}
          substituteFor={cart.substitutions.find(({ itemId }) => itemId === line.itemId)?.requested}
          onResolve={checkout.resolveConflict}
        />
      ))}
      {hasUnavailableLines && (
        <Button
          variant="brand"
          label={t('move.title')}
          onPress={() =>
            router.push({ pathname: '/other-stores', params: { storeId: cartStore.id } })
          }
        />
      )}
      <Card isSoft testID="cart-total">
        <View>
          <Row
            trailing={
              <Text size="headline" weight="bold">
                {formatRupees(total)}
              </Text>
            }
          >
            <Text weight="semibold">{t('common.total')}</Text>
          </Row>
          <Caption>{t('cart.noFees')}</Caption>
        </View>
      </Card>
      <DeliveryOptions address={checkout.deliveryAddress} noteError={checkout.noteError} />
      <ReadAloudButton lines={cart.lines} total={total} />
      {isShort && confirmOrder}
    </Screen>
  );
}
