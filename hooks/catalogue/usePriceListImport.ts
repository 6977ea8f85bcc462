import { fromByteArray } from 'base64-js';
import { at, intersection } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useShowDialog } from '@/contexts/ShowDialogContext';
import { useOwnStoreId } from '@/contexts/UserContext';
import { AppError } from '@/domain/api/errors';
import type { ItemDetails } from '@/domain/catalogue/item';
import { getItemKey } from '@/domain/catalogue/itemKey';
import { MAX_CATALOGUE_ITEMS, MAX_PRICE_LIST_BYTES } from '@/domain/limits';
import {
  type ImportPlan,
  planImport,
  type PriceList,
  type PriceListOptions,
} from '@/domain/priceList';
import { applyFallbackUnit, type FallbackUnit } from '@/domain/priceList/fallbackUnits';
import type { PickedFile } from '@/services/adapters';
import { fetchCatalogueItems } from '@/services/catalogue';
import { callFunction } from '@/services/firebase/callFunction';
import { type ItemWrite, writeItems } from '@/services/items';

import { useAction } from '../useAction';
import { useLocale } from '../useLocale';
import { useNewItemIds } from './useNewItemIds';

export interface ImportPreview {
  file: { fileName: string; base64: string };
  options: PriceListOptions;
  priceList: PriceList;
  plan: ImportPlan;
  existingCount: number;
  /** The rows of `plan.added` for which the file states no unit. */
  addedWithoutUnit: Set<ItemDetails>;
}

function fillMissingUnits(preview: ImportPreview, fallbackUnit: FallbackUnit): ImportPreview {
  const added = preview.plan.added.map((row) =>
    preview.addedWithoutUnit.has(row) ? applyFallbackUnit(row, fallbackUnit) : row,
  );
  return { ...preview, plan: { ...preview.plan, added } };
}

export function usePriceListImport() {
  const { t } = useLocale();
  const { pickFile } = useAdapters();
  const storeId = useOwnStoreId();
  const showDialog = useShowDialog();
  const getNewItemId = useNewItemIds();
  const [parsedPreview, setPreview] = useState<ImportPreview>();
  const [fallbackUnit, setFallbackUnit] = useState<FallbackUnit>();
  const preview = useMemo(
    () =>
      parsedPreview && fallbackUnit ? fillMissingUnits(parsedPreview, fallbackUnit) : parsedPreview,
    [parsedPreview, fallbackUnit],
  );
  const [writtenCount, setWrittenCount] = useState(0);
  const writeCount = preview ? preview.plan.added.length + preview.plan.changed.length : 0;

  async function loadPreview(file: ImportPreview['file'], options: PriceListOptions) {
    const priceList = await callFunction('previewPriceList', { ...file, options });
    const items = await fetchCatalogueItems(storeId);
    const plan = planImport(priceList, items);
    const addedWithoutUnit = new Set(
      intersection(plan.added, at(priceList.items, priceList.rowsWithoutUnit)),
    );
    setPreview({ file, options, priceList, plan, existingCount: items.length, addedWithoutUnit });
    setFallbackUnit(undefined);
    setWrittenCount(0);
  }

  async function previewFile(file: PickedFile) {
    if (file.byteCount > MAX_PRICE_LIST_BYTES) {
      return showDialog({
        title: t('priceList.problemTitle'),
        message: t('priceList.problems.file_too_large'),
      });
    }
    await loadPreview({ fileName: file.name, base64: fromByteArray(await file.readBytes()) }, {});
  }

  const chooseFile = useAction(async () => {
    const file = await pickFile();
    if (file) await previewFile(file);
  });

  const readText = useAction((text: string) => {
    const bytes = new TextEncoder().encode(text);
    return previewFile({
      name: 'pasted.txt',
      byteCount: bytes.length,
      readBytes: async () => bytes,
    });
  });

  const changeOptions = useAction(async (changes: PriceListOptions) => {
    if (preview) await loadPreview(preview.file, { ...preview.options, ...changes });
  });

  const save = useAction(async () => {
    if (!preview) return;
    const { added, changed } = preview.plan;
    if (preview.existingCount + added.length > MAX_CATALOGUE_ITEMS)
      throw new AppError({ code: 'catalogue_full' });
    const writes = [
      ...changed.map(({ item, details }): ItemWrite => ({
        kind: 'update',
        id: item.id,
        fields: details,
      })),
      ...added.map((fields): ItemWrite => ({
        kind: 'create',
        id: getNewItemId(getItemKey(fields)),
        fields,
      })),
    ];
    // After an interruption this resumes from the last acknowledged write.
    await writeItems(storeId, writes.slice(writtenCount), (count) =>
      setWrittenCount(writtenCount + count),
    );
  });

  return {
    preview,
    fallbackUnit,
    setFallbackUnit,
    writeCount,
    writtenCount,
    chooseFile,
    readText,
    changeOptions,
    save,
    reset: () => setPreview(undefined),
  };
}
