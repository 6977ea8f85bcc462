import { formatAmount } from '@/domain/catalogue/units';
import { getItemDisplayName } from '@/domain/goods';
import { formatShelfPrice } from '@/domain/money';
import { useLocale } from '@/hooks/useLocale';

import { Caption, Text } from '../ui/Text';

/** An item's name over the price and amount of `quantity` of it. */
export function ItemLabel({
  item,
  quantity = 1,
}: {
  item: { name: string; price: number; unit: string };
  quantity?: number;
}) {
  const { language } = useLocale();
  return (
    <>
      <Text weight="semibold">{getItemDisplayName(item.name, language)}</Text>
      <Caption>
        <Text size="small" weight="bold">
          {formatShelfPrice(item.price * quantity)}
        </Text>
        {` · ${formatAmount(item.unit, quantity, language)}`}
      </Caption>
    </>
  );
}
