import { View } from 'react-native';

import { useShowDialog } from '@/contexts/ShowDialogContext';
import { formatRupees } from '@/domain/money';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { SwipeToConfirm } from './SwipeToConfirm';

interface ConfirmOrderProps {
  storeName: string;
  addressLabel: string | undefined;
  total: number;
  canSubmit: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** The swipe, and a tap-then-confirm alternative for people who cannot drag. */
export function ConfirmOrder({
  storeName,
  addressLabel,
  total,
  canSubmit,
  isSubmitting,
  onSubmit,
}: ConfirmOrderProps) {
  const { t } = useLocale();
  const showDialog = useShowDialog();

  async function confirmByTap() {
    const isConfirmed = await showDialog({
      title: t('cart.confirmTitle'),
      message: t('cart.confirmMessage', { store: storeName, total: formatRupees(total) }),
      confirmLabel: t('cart.confirm'),
    });
    if (isConfirmed) onSubmit();
  }

  return (
    <View className="-mb-3">
      {addressLabel !== undefined && (
        <Text
          size="small"
          weight="semibold"
          className="mb-1.5 text-center"
        >{`${formatRupees(total)} · ${addressLabel}`}</Text>
      )}
      <SwipeToConfirm isDisabled={!canSubmit} isPending={isSubmitting} onConfirm={onSubmit} />
      <Button
        variant="link"
        label={t('cart.tapToConfirm')}
        isDisabled={!canSubmit}
        onPress={confirmByTap}
      />
    </View>
  );
}
