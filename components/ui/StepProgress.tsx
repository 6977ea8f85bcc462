import { useLocale } from '@/hooks/useLocale';

import { ProgressBar } from './ProgressBar';

export function StepProgress({ step, stepCount }: { step: number; stepCount: number }) {
  const { t } = useLocale();
  return (
    <ProgressBar label={t('common.step', { step, stepCount })} value={step} maximum={stepCount} />
  );
}
