import type { ReactNode } from 'react';

import { useOwnStoreId } from '@/contexts/UserContext';
import type { Item } from '@/domain/catalogue/item';
import type { Store } from '@/domain/stores/store';
import { useCatalogue } from '@/hooks/catalogue/useCatalogue';
import { useOwnStore } from '@/hooks/stores/useOwnStore';

import { LoadingScreen } from '../frame/LoadingScreen';

export interface OwnCatalogueData {
  store: Store;
  items: Item[];
}

interface OwnCatalogueProps {
  title: string;
  isTab?: boolean;
  renderScreen: (data: OwnCatalogueData) => ReactNode;
}

/** Loads the owner's store and items for a screen that needs both. */
export function OwnCatalogue({ title, isTab, renderScreen }: OwnCatalogueProps) {
  const storeQuery = useOwnStore();
  const catalogue = useCatalogue(useOwnStoreId());
  if (storeQuery.data && catalogue.data)
    return renderScreen({ store: storeQuery.data, items: catalogue.data });
  return (
    <LoadingScreen title={title} isTab={isTab} query={storeQuery.data ? catalogue : storeQuery} />
  );
}
