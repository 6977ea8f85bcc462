import { createContext, use } from 'react';

import type { User } from '@/domain/account/user';

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside the signed-in layout.');
  return user;
}

export function useOwnStoreId(): string {
  const { storeId } = useUser();
  if (!storeId) throw new Error('useOwnStoreId was called outside an owner route.');
  return storeId;
}
