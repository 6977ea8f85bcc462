import { useState } from 'react';

import { formatAmount } from '@/domain/catalogue/units';
import { formatRupees } from '@/domain/money';
import { getPhoneToCall, type Order, type OrderLine } from '@/domain/orders/order';
import { useAction } from '@/hooks/useAction';
import { useContactActions } from '@/hooks/useContactActions';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';
import { formatOrderLine } from '@/translation/orderText';

import { QuantityStepper } from '../cart/QuantityStepper';
import { Banner, ErrorBanner } from '../ui/Banner';
import { ActionButton, Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { SwitchRow } from '../ui/Switch';
import { Caption, Text } from '../ui/Text';

export function ReduceLineForm({
  order,
  line,
  onSaved,
}: {
  order: Order;
  line: OrderLine;
  onSaved: () => void;
}) {
  const { t, language } = useLocale();
  const { callPhone } = useContactActions();
  const [quantity, setQuantity] = useState(0);
  const [markOutOfStock, setMarkOutOfStock] = useState(true);
  const save = useAction(() =>
    callFunction('reduceOrderLine', {
      orderId: order.id,
      itemId: line.itemId,
      quantity,
      markOutOfStock,
    }).then(onSaved),
  );
  const removesLastLine = quantity === 0 && order.lines.length === 1;
  const total = formatRupees(order.total - (line.quantity - quantity) * line.priceSnapshot);

  return (
    <>
      {order.missingItemPolicy === 'call_me' && (
        <Banner tone="notice" icon="phone" title={t('owner.policies.call_me')}>
          <Button
            size="compact"
            variant="outline"
            label={t('common.call')}
            onPress={() => callPhone(getPhoneToCall(order))}
          />
        </Banner>
      )}
      <Caption>{t('owner.ordered', { line: formatOrderLine(line, language) })}</Caption>
      <Row
        trailing={
          <QuantityStepper
            itemName={line.nameSnapshot}
            quantity={quantity}
            maximum={line.quantity - 1}
            onStep={(difference) => setQuantity(quantity + difference)}
          />
        }
      >
        <Text weight="semibold">
          {quantity === 0
            ? t('owner.sendNone')
            : t('owner.sendAmount', {
                amount: formatAmount(line.unitSnapshot, quantity, language),
              })}
        </Text>
      </Row>
      <SwitchRow
        label={t('owner.markOutOfStock')}
        isOn={markOutOfStock}
        onChange={setMarkOutOfStock}
      />
      {removesLastLine ? (
        <ErrorBanner message={t('errors.codes.last_line')} />
      ) : (
        <ActionButton label={t('owner.saveNewTotal', { total })} action={save} />
      )}
    </>
  );
}
