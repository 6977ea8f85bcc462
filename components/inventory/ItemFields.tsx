import { compact, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import type { Item } from '@/domain/catalogue/item';
import {
  getLoosePricing,
  getPricePerKg,
  KILOGRAM_UNIT,
  parseGrams,
} from '@/domain/catalogue/looseGoods';
import { suggestStarterItems } from '@/domain/catalogue/starterItems';
import { formatAmount } from '@/domain/catalogue/units';
import { getCategoryDisplayName } from '@/domain/goods';
import { formatPriceInput, formatShelfPrice, parseRupees } from '@/domain/money';
import type { ItemForm } from '@/hooks/catalogue/useItemForm';
import { useLocale } from '@/hooks/useLocale';

import { ChipBar, Chips } from '../ui/Chips';
import { Pill } from '../ui/Pill';
import { SwitchRow } from '../ui/Switch';
import { FormField } from '../ui/TextField';

const COMMON_UNITS = ['1 kg', '500 g', '1 piece', '1 packet', '1 litre', '1 dozen', '1 plate'];
const LOOSE_STEPS_GRAMS = [100, 250, 500];
const INITIAL_LOOSE_STEP_GRAMS = 250;
const MAX_CATEGORY_OPTIONS = 20;
const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

function NameField({ form: { control, setValue } }: { form: ItemForm }) {
  const { t, language } = useLocale();
  const name = useWatch({ control, name: 'name' });
  const isEdited = useFormState({ control, name: 'name' }).dirtyFields.name;
  const suggestions = isEdited ? suggestStarterItems(name, language) : [];

  function applySuggestion(item: Item) {
    for (const field of ['name', 'category', 'unit'] as const)
      setValue(field, item[field], AS_USER_INPUT);
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('item.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipBar
          label={t('search.suggestions')}
          options={suggestions.map((item) => ({ value: item, label: item.name }))}
          value={undefined}
          onChange={applySuggestion}
        />
      )}
    </>
  );
}

function PricingFields({ form: { control, setValue } }: { form: ItemForm }) {
  const { t, language } = useLocale();
  const [priceText, unit, stepGrams] = useWatch({
    control,
    name: ['price', 'unit', 'looseStepGrams'],
  });
  const price = parseRupees(priceText);
  const loosePricing = stepGrams && price ? getLoosePricing(price, stepGrams) : null;
  const formatUnit = (unitText: string) => formatAmount(unitText, 1, language);

  function setLooseStep(grams: number | null) {
    setValue('looseStepGrams', grams, AS_USER_INPUT);
  }

  function startSellingLoose() {
    const grams = parseGrams(unit);
    if (price && grams)
      setValue('price', formatPriceInput(getPricePerKg(price, grams)), AS_USER_INPUT);
    // The price is now per kilogram, also if the owner turns loose selling off again.
    setValue('unit', formatUnit(KILOGRAM_UNIT), AS_USER_INPUT);
    setLooseStep(INITIAL_LOOSE_STEP_GRAMS);
  }

  return (
    <>
      <FormField
        control={control}
        name="price"
        label={t(stepGrams ? 'item.pricePerKg' : 'item.price')}
        prefix="₹"
        inputMode="decimal"
      />
      <SwitchRow
        label={t('item.soldLoose')}
        isOn={stepGrams !== null}
        onChange={(isOn) => (isOn ? startSellingLoose() : setLooseStep(null))}
      />
      {stepGrams ? (
        <Chips
          label={t('item.soldBy')}
          options={LOOSE_STEPS_GRAMS.map((grams) => ({
            value: grams,
            label: formatUnit(`${grams} g`),
          }))}
          value={stepGrams}
          onChange={setLooseStep}
        />
      ) : (
        <>
          <FormField control={control} name="unit" label={t('item.unit')} autoCapitalize="none" />
          <ChipBar
            label={t('item.commonUnits')}
            options={COMMON_UNITS.map(formatUnit).map((label) => ({ value: label, label }))}
            value={formatUnit(unit)}
            onChange={(value) => setValue('unit', value, AS_USER_INPUT)}
          />
        </>
      )}
      {loosePricing && (
        <Pill
          tone="success"
          label={t('item.loosePreview', {
            price: formatShelfPrice(loosePricing.price),
            unit: formatUnit(loosePricing.unit),
          })}
        />
      )}
    </>
  );
}

export function ItemFields({ form, items }: { form: ItemForm; items: Item[] }) {
  const { t, language } = useLocale();
  const category = useWatch({ control: form.control, name: 'category' });
  const categories = useMemo(
    () => compact(uniq(items.map((item) => item.category))).slice(0, MAX_CATEGORY_OPTIONS),
    [items],
  );
  return (
    <>
      <NameField form={form} />
      <PricingFields form={form} />
      <FormField
        control={form.control}
        name="category"
        label={t('item.categoryLabel')}
        autoCapitalize="words"
      />
      {categories.length > 0 && (
        <ChipBar
          label={t('item.yourCategories')}
          options={categories.map((name) => ({
            value: name,
            label: getCategoryDisplayName(name, language),
          }))}
          value={category}
          onChange={(name) => form.setValue('category', name, AS_USER_INPUT)}
        />
      )}
    </>
  );
}
