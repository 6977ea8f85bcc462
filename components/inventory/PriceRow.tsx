import { memo } from 'react';
import { Pressable, type TextInput, View } from 'react-native';

import type { Item } from '@/domain/catalogue/item';
import { formatAmount } from '@/domain/catalogue/units';
import { priceInputSchema } from '@/domain/fields';
import { getItemDisplayName } from '@/domain/goods';
import { formatPriceInput, formatShelfPrice } from '@/domain/money';
import type { StoreType } from '@/domain/stores/store';
import { useLocale } from '@/hooks/useLocale';
import { useTextLayout } from '@/hooks/useTextLayout';

import { Checkmark } from '../ui/Checkmark';
import { Row } from '../ui/Layout';
import { Caption, Text } from '../ui/Text';
import { BareInput, FieldError } from '../ui/TextField';
import { ItemTile } from './ItemTile';

const INPUT_WIDTHS = { usual: 108, long: 132 };
const MAX_USUAL_PRICE_LENGTH = 5;

interface PriceRowProps {
  /** A starter item, whose price is 0, also gets a checkbox. */
  item: Item;
  storeType: StoreType;
  draft: string | undefined;
  /** The mounted inputs by item id. */
  inputs: Map<string, TextInput>;
  onChangeDraft: (itemId: string, text: string | undefined) => void;
  onNext: (item: Item) => void;
}

export const PriceRow = memo(function PriceRow({
  item,
  storeType,
  draft,
  inputs,
  onChangeDraft,
  onNext,
}: PriceRowProps) {
  const { t, language } = useLocale();
  const { textScale } = useTextLayout();
  const name = getItemDisplayName(item.name, language);
  const isStarter = item.price === 0;
  const priceText = draft ?? (isStarter ? '' : formatPriceInput(item.price));
  const inputWidth =
    priceText.length > MAX_USUAL_PRICE_LENGTH ? INPUT_WIDTHS.long : INPUT_WIDTHS.usual;
  const parsed = draft === undefined ? undefined : priceInputSchema.safeParse(draft);
  const isChanged = parsed !== undefined && parsed.data !== item.price;
  const previousPrice =
    isChanged && !isStarter ? ` · ${t('prices.was', { price: formatShelfPrice(item.price) })}` : '';

  function registerInput(input: TextInput) {
    inputs.set(item.id, input);
    return () => void inputs.delete(item.id);
  }

  function toggleChecked() {
    onChangeDraft(item.id, isChanged ? undefined : '');
    if (!isChanged) inputs.get(item.id)?.focus();
  }

  return (
    <View testID="price-row" className="py-3">
      <Row
        leading={
          isStarter ? (
            <Pressable
              role="checkbox"
              aria-label={name}
              aria-checked={isChanged}
              onPress={toggleChecked}
              className="flex-row items-center gap-2 active:opacity-70"
            >
              <Checkmark isChecked={isChanged} />
              <ItemTile item={item} storeType={storeType} size={52} />
            </Pressable>
          ) : (
            <ItemTile item={item} storeType={storeType} />
          )
        }
        trailing={
          <View
            className={`min-h-14 max-w-full flex-row items-center gap-1 rounded-control px-3 ${isChanged ? 'border-2 border-ink bg-tint' : 'border border-field'}`}
            style={{ width: inputWidth * textScale }}
          >
            <Text weight="semibold">₹</Text>
            <BareInput
              ref={registerInput}
              aria-label={t('prices.priceOf', { name })}
              weight="semibold"
              className="text-right"
              inputMode="decimal"
              enterKeyHint="next"
              submitBehavior="submit"
              selectTextOnFocus={!isStarter}
              value={priceText}
              onChangeText={(text) => onChangeDraft(item.id, text)}
              onSubmitEditing={() => onNext(item)}
            />
          </View>
        }
      >
        <Text weight="semibold">{name}</Text>
        <Caption>{formatAmount(item.unit, 1, language) + previousPrice}</Caption>
      </Row>
      <FieldError issue={draft ? parsed?.error?.issues[0]?.message : undefined} />
    </View>
  );
});
