import type { Address } from '@/domain/account/address';
import { useLocale } from '@/hooks/useLocale';
import { formatAddressLines } from '@/translation/formatters';

import { Caption } from '../ui/Text';

export function AddressLines({
  address,
}: {
  address: Pick<Address, 'text' | 'landmark' | 'contactName' | 'contactPhone'>;
}) {
  const { t } = useLocale();
  return <Caption>{formatAddressLines(t, address).join('\n')}</Caption>;
}
