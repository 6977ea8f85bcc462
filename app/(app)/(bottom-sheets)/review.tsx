import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StarInput } from '@/components/ui/Stars';
import { FieldError, FormField } from '@/components/ui/TextField';
import { reviewFormSchema } from '@/domain/stores/forms';
import { useCloseScreen } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';

export default function ReviewSheet() {
  const { t } = useLocale();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { stars: 0, text: '' },
  });
  const stars = useController({ control: form.control, name: 'stars' });
  const hasText = form.formState.dirtyFields.text === true;
  const closeScreen = useCloseScreen(hasText);
  const submit = useAction(
    form.handleSubmit(async (review) => {
      await callFunction('submitReview', { ...review, orderId });
      closeScreen();
    }),
  );

  return (
    <Sheet title={t('reviews.formTitle')} canDragToClose={!hasText}>
      <StarInput stars={stars.field.value} onChange={stars.field.onChange} />
      <FieldError issue={stars.fieldState.error?.message} />
      <FormField
        multiline
        className="h-24"
        control={form.control}
        name="text"
        label={t('reviews.textLabel')}
      />
      <ActionButton label={t('reviews.send')} action={submit} />
    </Sheet>
  );
}
