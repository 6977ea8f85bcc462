import { memoize } from 'es-toolkit';
import { useState } from 'react';

import { createDocumentId } from '@/services/firebase/firestore';

/** Returns a function that gives each key the same new id every time, so a retried save adds no duplicates. */
export function useNewItemIds(): (key: string) => string {
  const [getNewItemId] = useState(() => memoize((_key: string) => createDocumentId('items')));
  return getNewItemId;
}
