import { router } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/frame/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StepProgress } from '@/components/ui/StepProgress';
import { TextField } from '@/components/ui/TextField';
import { shoppingListSchema } from '@/domain/orders/forms';
import { useConfirmedAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { shoppingListState } from '@/state/cart';

export default function ShoppingListScreen() {
  const { t } = useLocale();
  const { text } = shoppingListState.useStore();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const issue = shoppingListSchema.safeParse(text).error?.issues[0]?.message;

  const clearList = useConfirmedAction(
    { title: t('list.clearTitle'), confirmLabel: t('list.clear') },
    () => shoppingListState.update({ text: '' }),
  );

  function findStores() {
    setHasSubmitted(true);
    if (!issue) router.push('/shopping-list/stores');
  }

  return (
    <Screen
      title={t('list.title')}
      footer={
        <Button needsConnection icon="search" label={t('list.findStores')} onPress={findStores} />
      }
    >
      <StepProgress step={1} stepCount={3} />
      <TextField
        multiline
        autoCorrect={false}
        className="h-52"
        label={t('list.label')}
        placeholder={t('list.example')}
        value={text}
        issue={hasSubmitted ? issue : undefined}
        onChangeText={(newText) => shoppingListState.update({ text: newText })}
      />
      <Banner tone="notice" icon="mic" title={t('list.dictationHint')} />
      {text !== '' && <Button variant="link" label={t('list.clear')} onPress={clearList.run} />}
    </Screen>
  );
}
