import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { scheduleFormSchema } from '@/domain/stores/forms';
import type { Store } from '@/domain/stores/store';
import { MINUTES_PER_DAY } from '@/domain/time';
import { useCloseScreen } from '@/hooks/navigation';
import { useUpdateOwnStore } from '@/hooks/stores/useOwnStore';
import { useLocale } from '@/hooks/useLocale';
import { formatTimeOfDay, getWeekdayNames } from '@/translation/dates';

import { Screen } from '../frame/Screen';
import { ActionButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/Switch';
import { Text } from '../ui/Text';
import { FormField } from '../ui/TextField';

const STEP_MINUTES = 30;
const INITIAL_OPENING_TIMES = { openMinute: 8 * 60, closeMinute: 21 * 60 };

function TimeStepper({
  label,
  minuteOfDay,
  onChange,
}: {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}) {
  const { t } = useLocale();
  return (
    <View className="gap-1">
      <Text size="small" weight="semibold">
        {label}
      </Text>
      <Stepper
        valueText={formatTimeOfDay(t, minuteOfDay)}
        decreaseLabel={`${label}: ${t('hours.earlier')}`}
        increaseLabel={`${label}: ${t('hours.later')}`}
        onStep={(direction) =>
          onChange((minuteOfDay + direction * STEP_MINUTES + MINUTES_PER_DAY) % MINUTES_PER_DAY)
        }
      />
    </View>
  );
}

export function HoursEditor({ store }: { store: Store }) {
  const { t } = useLocale();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: pick(store, ['hours', 'openingTimes', 'weeklyDayOff']),
  });
  const { value: times, onChange: setTimes } = useController({
    control,
    name: 'openingTimes',
  }).field;
  const { value: dayOff, onChange: setDayOff } = useController({
    control,
    name: 'weeklyDayOff',
  }).field;
  const update = useUpdateOwnStore(useCloseScreen(formState.isDirty));
  const save = { ...update, run: handleSubmit((schedule) => update.run(schedule)) };
  const dayOptions = getWeekdayNames(t).map((label, weekday) => ({ value: weekday, label }));

  return (
    <Screen
      title={t('hours.title')}
      footer={<ActionButton label={t('common.save')} action={save} />}
    >
      <Card>
        <SwitchRow
          label={t('hours.fixedTimes')}
          hint={t('hours.fixedTimesHint')}
          isOn={times !== null}
          onChange={(isOn) => setTimes(isOn ? INITIAL_OPENING_TIMES : null)}
        />
        {times && (
          <>
            <TimeStepper
              label={t('hours.opens')}
              minuteOfDay={times.openMinute}
              onChange={(openMinute) => setTimes({ ...times, openMinute })}
            />
            <TimeStepper
              label={t('hours.closes')}
              minuteOfDay={times.closeMinute}
              onChange={(closeMinute) => setTimes({ ...times, closeMinute })}
            />
          </>
        )}
      </Card>
      <Chips
        label={t('hours.dayOff')}
        options={[{ value: null, label: t('hours.noDayOff') }, ...dayOptions]}
        value={dayOff}
        onChange={setDayOff}
      />
      <FormField control={control} name="hours" label={t('hours.text')} />
    </Screen>
  );
}
