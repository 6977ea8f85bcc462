import { useRef, useState } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import { type DialogOptions, useShowDialog } from '@/contexts/ShowDialogContext';
import { AppError } from '@/domain/api/errors';
import { describeError } from '@/translation/describeError';

import { useLocale } from './useLocale';

/**
 * Wraps a user action. `run` ignores repeats while one is pending and never rejects: a failure is
 * shown in a dialog, or left in `errorMessage` when `errorDisplay` is "inline".
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorDisplay: 'dialog' | 'inline' = 'dialog',
) {
  const { t } = useLocale();
  const { crashReporter } = useAdapters();
  const showDialog = useShowDialog();
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isPending: boolean; errorMessage?: string }>({
    isPending: false,
  });

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true });
    try {
      await action(...args);
      setState({ isPending: false });
    } catch (error) {
      if (error instanceof Error && !(error instanceof AppError)) crashReporter.record(error);
      const errorMessage = describeError(t, error);
      setState({ isPending: false, errorMessage });
      if (errorDisplay === 'dialog')
        void showDialog({ title: t('errors.title'), message: errorMessage });
    } finally {
      isRunning.current = false;
    }
  }

  return { run, ...state };
}

/** Like `useAction`, but runs `action` only after the user confirms `dialog`. */
export function useConfirmedAction(dialog: DialogOptions, action: () => Promise<unknown>) {
  const showDialog = useShowDialog();
  const { run, isPending } = useAction(action);
  return {
    isPending,
    async run() {
      if (await showDialog(dialog)) await run();
    },
  };
}
