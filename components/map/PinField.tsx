import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import type { Coordinates } from '@/domain/geo';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { getCurrentCoordinates } from '@/services/device/location';

import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { MapFrame } from './MapFrame';

interface PinFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Coordinates | null>;
}

export function PinField<Values extends FieldValues, Output>({
  control,
  name,
}: PinFieldProps<Values, Output>) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const locate = useAction(async () => field.onChange(await getCurrentCoordinates()), 'inline');
  return (
    <View className="gap-2">
      <Caption aria-live="polite">{t(field.value ? 'address.pinSet' : 'address.pinHint')}</Caption>
      <FieldError issue={fieldState.error?.message} />
      <MapFrame spokenLabel={t('address.map')} pin={field.value} onPinChange={field.onChange} />
      <Button
        variant="outline"
        icon="crosshair"
        label={t('address.hereNow')}
        isPending={locate.isPending}
        onPress={locate.run}
      />
      <ErrorBanner message={locate.errorMessage} />
    </View>
  );
}
