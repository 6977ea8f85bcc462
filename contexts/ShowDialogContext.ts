import { createContext, use } from 'react';

export interface DialogOptions {
  title: string;
  message?: string;
  /** Without this, the dialog has only a dismiss button. */
  confirmLabel?: string;
  dismissLabel?: string;
}

/** Resolves to true if the user confirms. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>;

export const ShowDialogContext = createContext<ShowDialog | null>(null);

export function useShowDialog(): ShowDialog {
  const showDialog = use(ShowDialogContext);
  if (!showDialog) throw new Error('useShowDialog was called outside DialogHost.');
  return showDialog;
}
