import { useShowDialog } from '@/contexts/ShowDialogContext';
import type { Coordinates } from '@/domain/geo';
import { formatPhone } from '@/domain/phone';
import { copyToClipboard, openDialer, openDirections } from '@/services/device/externalApps';

import { useLocale } from './useLocale';

/** Opens the dialer or the map app, or offers the text to copy when the phone has none. */
export function useContactActions() {
  const { t } = useLocale();
  const showDialog = useShowDialog();

  async function offerCopy(title: string, text: string) {
    const dialog = {
      title,
      message: text,
      confirmLabel: t('common.copy'),
      dismissLabel: t('common.close'),
    };
    if (await showDialog(dialog)) await copyToClipboard(text);
  }

  return {
    async callPhone(phone: string) {
      if (!(await openDialer(phone))) await offerCopy(t('common.noDialer'), formatPhone(phone));
    },
    async showDirections(point: Coordinates, addressText: string) {
      if (!(await openDirections(point))) await offerCopy(t('common.noMapApp'), addressText);
    },
  };
}
