import { createUserQuery } from '@/services/users';
import { useUserId } from '@/state/session';

import { useLiveQuery } from '../useLiveQuery';

export function useUserQuery() {
  const userId = useUserId();
  return useLiveQuery(userId ? createUserQuery(userId) : null);
}
