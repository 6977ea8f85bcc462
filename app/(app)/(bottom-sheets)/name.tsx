import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { useUser } from '@/contexts/UserContext';
import { nameFormSchema } from '@/domain/account/forms';
import { useCloseScreen } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { updateUser } from '@/services/users';

export default function NameSheet() {
  const { t } = useLocale();
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: user.name },
  });
  const { isDirty } = form.formState;
  const closeScreen = useCloseScreen(isDirty);
  const save = useAction(
    form.handleSubmit((fields) => updateUser(user.id, fields).then(closeScreen)),
  );
  return (
    <Sheet title={t('profile.changeName')} canDragToClose={!isDirty}>
      <FormField
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ActionButton label={t('common.save')} action={save} />
    </Sheet>
  );
}
