import { createContext, use } from 'react';

import type { AppAdapters } from '@/services/adapters';

export const AdaptersContext = createContext<AppAdapters | null>(null);

export function useAdapters(): AppAdapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext.');
  return adapters;
}
