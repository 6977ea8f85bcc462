import { getItemDisplayName } from '@/domain/goods';
import { MAX_QUANTITY } from '@/domain/limits';
import { useLocale } from '@/hooks/useLocale';

import { Stepper } from '../ui/Stepper';

interface QuantityStepperProps {
  itemName: string;
  quantity: number;
  maximum?: number;
  onStep: (difference: 1 | -1) => unknown;
}

export function QuantityStepper({
  itemName,
  quantity,
  maximum = MAX_QUANTITY,
  onStep,
}: QuantityStepperProps) {
  const { t, language } = useLocale();
  const name = getItemDisplayName(itemName, language);
  return (
    <Stepper
      valueText={String(quantity)}
      decreaseLabel={t('cart.oneLess', { name })}
      increaseLabel={t('cart.oneMore', { name })}
      canDecrease={quantity > 0}
      canIncrease={quantity < maximum}
      onStep={onStep}
    />
  );
}
