import { useLocalSearchParams } from 'expo-router';

import { ReasonSheet } from '@/components/orders/ReasonSheet';
import { REJECT_REASONS } from '@/domain/orders/order';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';

export default function RejectSheet() {
  const { t } = useLocale();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return (
    <ReasonSheet
      title={t('owner.rejectTitle')}
      reasonCodes={REJECT_REASONS}
      submitReason={(reason) =>
        callFunction('updateOrderStatus', { orderId, status: 'rejected', reason })
      }
    />
  );
}
