import { useState } from 'react';

import { COUNTRY_CODE } from '@/domain/phone';
import type { AddressForm } from '@/hooks/account/useAddressForm';
import { useLocale } from '@/hooks/useLocale';

import { PinField } from '../map/PinField';
import { Button } from '../ui/Button';
import { FormField } from '../ui/TextField';

export function AddressFields({ form: { control, getValues } }: { form: AddressForm }) {
  const { t } = useLocale();
  const [hasContact, setHasContact] = useState(() =>
    getValues(['contactName', 'contactPhone']).some(Boolean),
  );
  return (
    <>
      <FormField
        multiline
        control={control}
        name="text"
        label={t('address.text')}
        autoComplete="street-address"
      />
      <PinField control={control} name="pin" />
      <FormField control={control} name="landmark" label={t('address.landmark')} />
      <FormField control={control} name="label" label={t('address.label')} />
      {hasContact ? (
        <>
          <FormField
            control={control}
            name="contactName"
            label={t('address.contactName')}
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="contactPhone"
            label={t('address.contactPhone')}
            prefix={COUNTRY_CODE}
            inputMode="tel"
          />
        </>
      ) : (
        <Button
          variant="link"
          icon="user-plus"
          label={t('address.addContact')}
          onPress={() => setHasContact(true)}
        />
      )}
    </>
  );
}
