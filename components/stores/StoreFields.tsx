import { useController } from 'react-hook-form';

import { COUNTRY_CODE } from '@/domain/phone';
import { STORE_TYPES } from '@/domain/stores/store';
import type { StoreForm } from '@/hooks/stores/useStoreForm';
import { useLocale } from '@/hooks/useLocale';

import { PinField } from '../map/PinField';
import { Chips } from '../ui/Chips';
import { FieldError, FormField } from '../ui/TextField';

export function StoreDetailFields({ form: { control } }: { form: StoreForm }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'type' });
  const typeOptions = STORE_TYPES.map((type) => ({
    value: type,
    label: t(`stores.typeDescriptions.${type}`),
  }));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('settings.storeName')}
        autoCapitalize="words"
      />
      <Chips
        label={t('stores.type')}
        options={typeOptions}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError issue={fieldState.error?.message} />
      <FormField
        control={control}
        name="phone"
        label={t('settings.storePhone')}
        prefix={COUNTRY_CODE}
        inputMode="tel"
      />
    </>
  );
}

export function StoreAddressFields({ form: { control } }: { form: StoreForm }) {
  const { t } = useLocale();
  return (
    <>
      <FormField
        multiline
        control={control}
        name="addressText"
        label={t('settings.storeAddress')}
        autoComplete="street-address"
      />
      <PinField control={control} name="pin" />
    </>
  );
}
