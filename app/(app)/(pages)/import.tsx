import { useState } from 'react';

import { Screen } from '@/components/frame/Screen';
import { FallbackUnitChips } from '@/components/inventory/ImportOptions';
import { ImportPreviewList } from '@/components/inventory/ImportPreviewList';
import { ActionButton, Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StepProgress } from '@/components/ui/StepProgress';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { usePriceListImport } from '@/hooks/catalogue/usePriceListImport';
import { useCloseScreen } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';

export default function ImportScreen() {
  const { t } = useLocale();
  const [pastedText, setPastedText] = useState('');
  const {
    preview,
    fallbackUnit,
    setFallbackUnit,
    writeCount,
    writtenCount,
    chooseFile,
    readText,
    changeOptions,
    save,
    reset,
  } = usePriceListImport();
  const isDone = writeCount > 0 && writtenCount === writeCount;
  const hasText = pastedText.trim() !== '';
  const closeScreen = useCloseScreen(hasText && !isDone);

  if (!preview) {
    return (
      <Screen
        title={t('priceList.title')}
        footer={
          hasText && (
            <Button
              needsConnection
              label={t('priceList.readText')}
              isPending={readText.isPending}
              onPress={() => readText.run(pastedText)}
            />
          )
        }
      >
        <StepProgress step={1} stepCount={3} />
        <Text color="secondary">{t('priceList.intro')}</Text>
        <ActionButton
          variant={hasText ? 'outline' : 'primary'}
          icon="file-text"
          label={t('priceList.chooseFile')}
          action={chooseFile}
        />
        <TextField
          multiline
          autoCorrect={false}
          className="h-44"
          label={t('priceList.paste')}
          placeholder={t('priceList.example')}
          value={pastedText}
          onChangeText={setPastedText}
        />
      </Screen>
    );
  }

  if (isDone) {
    const counts = { added: preview.plan.added.length, changed: preview.plan.changed.length };
    return (
      <Screen
        title={t('priceList.title')}
        footer={<Button label={t('common.done')} onPress={closeScreen} />}
      >
        <StepProgress step={3} stepCount={3} />
        <EmptyState
          illustration="check-mark-button"
          title={t('priceList.doneTitle')}
          message={t('priceList.doneMessage', counts)}
        />
      </Screen>
    );
  }

  const needsUnit = preview.addedWithoutUnit.size > 0;
  const footer = writeCount > 0 && (
    <>
      {(save.isPending || writtenCount > 0) && (
        <ProgressBar
          label={t('priceList.progress', { writtenCount, writeCount })}
          value={writtenCount}
          maximum={writeCount}
        />
      )}
      <ActionButton
        label={t('priceList.save', { count: writeCount - writtenCount })}
        isDisabled={changeOptions.isPending || (needsUnit && !fallbackUnit)}
        action={save}
      />
    </>
  );
  return (
    <Screen
      isList
      title={t('priceList.previewTitle')}
      onBack={save.isPending ? undefined : reset}
      footer={footer}
    >
      <ImportPreviewList
        preview={preview}
        isBusy={changeOptions.isPending || save.isPending}
        onChangeOptions={changeOptions.run}
        unitQuestion={
          needsUnit &&
          !save.isPending &&
          writtenCount === 0 && (
            <FallbackUnitChips value={fallbackUnit} onChange={setFallbackUnit} />
          )
        }
      />
    </Screen>
  );
}
