import { omit } from 'es-toolkit';
import { useCallback, useState } from 'react';

import { useShowDialog } from '@/contexts/ShowDialogContext';
import { useOwnStoreId } from '@/contexts/UserContext';
import { parsePriceDrafts, type PriceDrafts } from '@/domain/catalogue/forms';
import type { Item } from '@/domain/catalogue/item';
import { type ItemWrite, writeItems } from '@/services/items';
import { formatItemNames } from '@/translation/formatters';

import { useCloseScreen } from '../navigation';
import { useAction } from '../useAction';
import { useLocale } from '../useLocale';

interface PriceDraftOptions {
  items: Item[];
  createWrite: (item: Item, price: number) => ItemWrite;
  closesOnSave: boolean;
}

/** Collects typed prices for many items and saves them together. */
export function usePriceDrafts({ items, createWrite, closesOnSave }: PriceDraftOptions) {
  const { t, language } = useLocale();
  const storeId = useOwnStoreId();
  const showDialog = useShowDialog();
  const [drafts, setDrafts] = useState<PriceDrafts>({});

  const { pricedEntries, invalidEntries } = parsePriceDrafts(items, drafts);
  const changes = pricedEntries.filter(({ entry, price }) => entry.price !== price);
  const changeCount = changes.length + invalidEntries.length;
  const closeScreen = useCloseScreen(changeCount > 0);

  const setDraft = useCallback((itemId: string, text: string | undefined) => {
    setDrafts((current) =>
      text === undefined ? omit(current, [itemId]) : { ...current, [itemId]: text },
    );
  }, []);

  const save = useAction(async () => {
    if (invalidEntries.length > 0) {
      const names = formatItemNames(
        invalidEntries.map((item) => item.name),
        language,
      );
      return showDialog({
        title: t('prices.invalidTitle'),
        message: t('prices.invalidMessage', { names }),
      });
    }
    await writeItems(
      storeId,
      changes.map(({ entry, price }) => createWrite(entry, price)),
    );
    // Keeps whatever was typed while the save was in flight.
    setDrafts((current) =>
      omit(
        current,
        Object.keys(drafts).filter((id) => drafts[id] === current[id]),
      ),
    );
    if (closesOnSave) closeScreen();
  });

  return { drafts, setDraft, changeCount, save };
}
