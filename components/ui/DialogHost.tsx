import { type PropsWithChildren, useCallback, useState } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { type DialogOptions, ShowDialogContext } from '@/contexts/ShowDialogContext';
import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { Heading, Text } from './Text';

interface QueuedDialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

/** Provides `useShowDialog` and draws the requested dialogs one at a time. */
export function DialogHost({ children }: PropsWithChildren) {
  const { t } = useLocale();
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const [dialog] = queue;

  const showDialog = useCallback((options: DialogOptions) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) =>
      setQueue((current) => [...current, { ...options, resolve }]),
    );
  }, []);

  function closeDialog(isConfirmed: boolean) {
    setQueue((current) => current.filter((queued) => queued !== dialog));
    dialog?.resolve(isConfirmed);
  }

  return (
    <ShowDialogContext value={showDialog}>
      {children}
      {dialog && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={dialog.title}
          onRequestClose={() => closeDialog(false)}
        >
          <ScrollView
            className="bg-ink/60"
            contentContainerClassName="grow justify-center px-gutter py-16"
          >
            <View className="w-full max-w-md gap-3 self-center rounded-sheet border border-field bg-ink p-gutter">
              <Heading size="large" color="brand" className="text-center">
                {dialog.title}
              </Heading>
              {dialog.message ? (
                <Text selectable color="page" className="text-center">
                  {dialog.message}
                </Text>
              ) : null}
              <View className="mt-2 gap-3">
                {dialog.confirmLabel ? (
                  <Button
                    variant="brand"
                    label={dialog.confirmLabel}
                    onPress={() => closeDialog(true)}
                  />
                ) : null}
                <Button
                  variant={dialog.confirmLabel ? 'outlineOnDark' : 'brand'}
                  label={
                    dialog.dismissLabel ?? t(dialog.confirmLabel ? 'common.notNow' : 'common.ok')
                  }
                  onPress={() => closeDialog(false)}
                />
              </View>
            </View>
          </ScrollView>
        </Modal>
      )}
    </ShowDialogContext>
  );
}
