import { router } from 'expo-router';

import { useUser } from '@/contexts/UserContext';
import { useSessionState } from '@/state/session';

import { useAccountActions } from './useAccountActions';

/** Returns a function that leaves setup: for the role that the user already has, or by signing out. */
export function useCancelSetup(): () => void {
  const [existingRole] = useUser().roles;
  const { signOut } = useAccountActions();
  return () => {
    if (!existingRole) return void signOut.run();
    useSessionState.setState({ activeRole: existingRole, pendingStoreSlug: null });
    router.replace('/');
  };
}
