import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type * as z from 'zod/mini';

import { useUser } from '@/contexts/UserContext';
import { storeFormSchema } from '@/domain/stores/forms';
import type { StoreDetails } from '@/domain/stores/store';

export function useStoreForm(store: StoreDetails | undefined) {
  const user = useUser();
  return useForm<z.input<typeof storeFormSchema>, unknown, StoreDetails>({
    resolver: zodResolver(storeFormSchema),
    mode: 'onChange',
    defaultValues: {
      name: store?.name ?? '',
      type: store?.type,
      phone: store?.phone ?? user.phone,
      addressText: store?.addressText ?? '',
      pin: store ? { lat: store.lat, lng: store.lng } : null,
    },
  });
}

export type StoreForm = ReturnType<typeof useStoreForm>;
