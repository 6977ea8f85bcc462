import { useLocalSearchParams } from 'expo-router';

import { ReasonSheet } from '@/components/orders/ReasonSheet';
import { DELIVERY_FAILURE_REASONS } from '@/domain/orders/order';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';

export default function DeliveryFailureSheet() {
  const { t } = useLocale();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return (
    <ReasonSheet
      title={t('owner.failureTitle')}
      reasonCodes={DELIVERY_FAILURE_REASONS}
      submitReason={(reason) => callFunction('recordDeliveryFailure', { orderId, reason })}
    />
  );
}
