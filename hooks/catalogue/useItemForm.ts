import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useShowDialog } from '@/contexts/ShowDialogContext';
import { useOwnStoreId } from '@/contexts/UserContext';
import { AppError } from '@/domain/api/errors';
import { itemFormSchema, toItemDetails, toItemFormValues } from '@/domain/catalogue/forms';
import type { Item } from '@/domain/catalogue/item';
import { getItemKey } from '@/domain/catalogue/itemKey';
import { MAX_CATALOGUE_ITEMS } from '@/domain/limits';
import type { EncodedPhoto } from '@/services/device/photos';
import { callFunction } from '@/services/firebase/callFunction';
import { createDocumentId } from '@/services/firebase/firestore';
import { deleteItem, writeItems } from '@/services/items';

import { useCloseScreen } from '../navigation';
import { useAction, useConfirmedAction } from '../useAction';
import { useLocale } from '../useLocale';

/** Edits `item`, or creates a new item in the catalogue `items`. */
export function useItemForm(item: Item | undefined, items: Item[]) {
  const { t } = useLocale();
  const storeId = useOwnStoreId();
  const showDialog = useShowDialog();
  const [itemId] = useState(() => item?.id ?? createDocumentId('items'));
  const [initialItem] = useState(item);
  // Undefined keeps the current photo and null removes it.
  const [newPhoto, setNewPhoto] = useState<EncodedPhoto | null>();
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toItemFormValues(item),
  });
  const closeScreen = useCloseScreen(form.formState.isDirty || newPhoto !== undefined);

  async function savePhoto(photo: EncodedPhoto | null): Promise<void> {
    try {
      await callFunction('setItemPhoto', { itemId, photo });
    } catch {
      const shouldRetry = await showDialog({
        title: t('item.photoFailedTitle'),
        message: t('item.photoFailedMessage'),
        confirmLabel: t('item.retryPhoto'),
        dismissLabel: t('item.skipPhoto'),
      });
      if (shouldRetry) await savePhoto(photo);
    }
  }

  const save = useAction(
    form.handleSubmit(async (values) => {
      const fields = toItemDetails(values);
      const key = getItemKey(fields);
      const isKeyNew = !item || getItemKey(item) !== key;
      if (isKeyNew && items.some((other) => other.id !== itemId && getItemKey(other) === key)) {
        return form.setError('name', { message: 'duplicateItem' }, { shouldFocus: true });
      }
      if (!item && items.length >= MAX_CATALOGUE_ITEMS)
        throw new AppError({ code: 'catalogue_full' });
      // Untouched fields may have changed on another phone since the editor opened.
      const editedFields = pickBy(fields, (value, name) => value !== initialItem?.[name]);
      await writeItems(storeId, [
        item
          ? { kind: 'update', id: itemId, fields: editedFields }
          : { kind: 'create', id: itemId, fields },
      ]);
      if (newPhoto !== undefined) await savePhoto(newPhoto);
      closeScreen();
    }),
  );

  const remove = useConfirmedAction(
    { title: t('item.deleteTitle', { name: item?.name }), confirmLabel: t('common.delete') },
    async () => {
      if (item) await deleteItem(storeId, item);
      closeScreen();
    },
  );

  return { form, newPhoto, setNewPhoto, save, remove };
}

export type ItemForm = ReturnType<typeof useItemForm>['form'];
