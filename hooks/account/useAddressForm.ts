import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useUser } from '@/contexts/UserContext';
import type { Address } from '@/domain/account/address';
import { addressFormSchema } from '@/domain/account/forms';
import { saveAddress } from '@/services/addresses';
import { createDocumentId } from '@/services/firebase/firestore';

import { useLocale } from '../useLocale';
import { useAddresses } from './useAddresses';

/** Edits `address`, or creates a new default address. */
export function useAddressForm(address: Address | undefined) {
  const { t } = useLocale();
  const user = useUser();
  const savedAddresses = useAddresses().data ?? [];
  const [id] = useState(() => address?.id ?? createDocumentId('addresses'));
  const form = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: {
      label: address?.label ?? (savedAddresses.length === 0 ? t('address.home') : ''),
      text: address?.text ?? '',
      landmark: address?.landmark ?? '',
      contactName: address?.contactName ?? '',
      contactPhone: address?.contactPhone ?? '',
      pin: address ? { lat: address.lat, lng: address.lng } : null,
    },
  });

  /** Validates and saves the form, and then calls `onSaved`. */
  const saveForm = (onSaved: () => unknown) =>
    form.handleSubmit(async ({ pin, ...fields }) => {
      await saveAddress(
        user.id,
        { ...fields, ...pin, id, isDefault: address?.isDefault ?? true },
        savedAddresses,
      );
      await onSaved();
    })();

  return { form, saveForm };
}

export type AddressForm = ReturnType<typeof useAddressForm>['form'];
