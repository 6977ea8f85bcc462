import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { reasonFormSchema } from '@/domain/orders/forms';
import type { ReasonCode } from '@/domain/orders/order';
import { useCloseScreen } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Caption } from '../ui/Text';
import { FormField } from '../ui/TextField';

interface ReasonSheetProps {
  title: string;
  reasonCodes: readonly ReasonCode[];
  submitReason: (reason: string) => Promise<unknown>;
}

export function ReasonSheet({ title, reasonCodes, submitReason }: ReasonSheetProps) {
  const { t } = useLocale();
  const form = useForm({ resolver: zodResolver(reasonFormSchema), defaultValues: { reason: '' } });
  const { isDirty } = form.formState;
  const closeScreen = useCloseScreen(isDirty);
  const { run, isPending } = useAction((reason: string) => submitReason(reason).then(closeScreen));
  return (
    <Sheet title={title} canDragToClose={!isDirty}>
      <Caption>{t('owner.reasonHint')}</Caption>
      {reasonCodes.map((code) => (
        <Button
          key={code}
          needsConnection
          variant="outline"
          label={t(`orders.reasons.${code}`)}
          isDisabled={isPending}
          onPress={() => run(code)}
        />
      ))}
      <FormField control={form.control} name="reason" label={t('owner.otherReason')} />
      <Button
        needsConnection
        label={t('owner.sendReason')}
        isPending={isPending}
        onPress={form.handleSubmit(({ reason }) => run(reason))}
      />
    </Sheet>
  );
}
