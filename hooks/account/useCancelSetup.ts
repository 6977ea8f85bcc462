import { router } from 'expo-router';

import { useUser } from '@/contexts/UserContext';
import { useSessionState } from '@/state/session';

import { useConfirmDiscard } from '../navigation';
import { useAccountActions } from './useAccountActions';

/** Returns a function that leaves setup: for the role that the user already has, or by signing out. */
export function useCancelSetup(hasTypedText: boolean): () => void {
  const confirmDiscard = useConfirmDiscard();
  const [existingRole] = useUser().roles;
  const { signOut } = useAccountActions();
  return async () => {
    if (!existingRole) return void signOut.run();
    if (hasTypedText && !(await confirmDiscard())) return;
    useSessionState.setState({ activeRole: existingRole, pendingStoreSlug: null });
    router.replace('/');
  };
}
