import { type Href, Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useUser } from '@/contexts/UserContext';
import type { Role } from '@/domain/account/user';
import type { Coordinates } from '@/domain/geo';
import { useCancelSetup } from '@/hooks/account/useCancelSetup';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { getCurrentCoordinates } from '@/services/device/location';

import { Screen } from '../frame/Screen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StepProgress } from '../ui/StepProgress';

const STEPS = ['details', 'location', 'address'] as const;

interface SetupFlowProps {
  role: Role;
  /** Where to go once the role is granted. */
  nextHref?: Href;
  hasTypedText: boolean;
  detailFields: ReactNode;
  validateDetails: () => Promise<boolean>;
  onLocated: (pin: Coordinates) => void;
  addressFields: ReactNode;
  submitButton: ReactNode;
}

/** The three steps of either role's setup: details, the location prompt, and the address. */
export function SetupFlow({
  role,
  nextHref = '/',
  hasTypedText,
  detailFields,
  validateDetails,
  onLocated,
  addressFields,
  submitButton,
}: SetupFlowProps) {
  const { t } = useLocale();
  const cancelSetup = useCancelSetup(hasTypedText);
  const [step, setStep] = useState<(typeof STEPS)[number]>('details');
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const locate = useAction(
    () =>
      getCurrentCoordinates()
        .then(onLocated)
        .finally(() => setStep('address')),
    'inline',
  );
  if (useUser().roles.includes(role)) return <Redirect href={nextHref} />;

  async function submitDetails() {
    if (await validateDetails()) setStep('location');
  }

  const footers = {
    details: <Button label={t('common.continue')} onPress={submitDetails} />,
    location: (
      <Button
        icon="crosshair"
        label={t('setup.useLocation')}
        isPending={locate.isPending}
        onPress={locate.run}
      />
    ),
    address: submitButton,
  };

  return (
    <Screen
      key={step}
      title={t(`setup.${role}.${step}`)}
      onBack={previousStep ? () => setStep(previousStep) : cancelSetup}
      footer={footers[step]}
    >
      <StepProgress step={STEPS.indexOf(step) + 1} stepCount={STEPS.length} />
      {step === 'details' && detailFields}
      {step === 'location' && (
        <EmptyState
          illustration="round-pushpin"
          title={t(`setup.${role}.locationTitle`)}
          message={t(`setup.${role}.locationReason`)}
        >
          <Button
            variant="outline"
            icon="map"
            label={t('setup.setPinByHand')}
            onPress={() => setStep('address')}
          />
        </EmptyState>
      )}
      {step === 'address' && locate.errorMessage !== undefined && (
        <Banner tone="notice" icon="map-pin" title={locate.errorMessage} />
      )}
      {step === 'address' && addressFields}
    </Screen>
  );
}
