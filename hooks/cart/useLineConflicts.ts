import { useMemo, useState } from 'react';

import type { CartLine } from '@/domain/cart/cart';
import { findLineConflict, type LineConflict } from '@/domain/cart/lineConflict';
import type { Item } from '@/domain/catalogue/item';
import { setCartLines } from '@/state/cart';

import { useCatalogue } from '../catalogue/useCatalogue';

/** Returns the lines that cannot be ordered as shown, according to the live catalogue or to a refused order. */
export function useLineConflicts(storeId: string, lines: CartLine[]) {
  const { data: items, status } = useCatalogue(storeId);
  const itemsById = useMemo(() => new Map(items?.map((item) => [item.id, item])), [items]);
  // The server's report holds until the catalogue changes from the `items` it was made against.
  const [report, setReport] = useState<{ conflicts: LineConflict[]; items: Item[] | undefined }>();
  const reportedConflicts = report && report.items === items ? report.conflicts : [];

  const conflicts = lines.flatMap((line) => {
    const liveConflict =
      status === 'live' ? findLineConflict(line, itemsById.get(line.itemId)) : null;
    return reportedConflicts.find(({ itemId }) => itemId === line.itemId) ?? liveConflict ?? [];
  });

  function reportConflicts(newConflicts: LineConflict[]) {
    setReport({ conflicts: newConflicts, items });
  }

  /** Accepts a changed line's new values, or removes an unavailable line. */
  function resolveConflict(conflict: LineConflict) {
    reportConflicts(reportedConflicts.filter(({ itemId }) => itemId !== conflict.itemId));
    setCartLines(
      lines.flatMap((line) => {
        if (line.itemId !== conflict.itemId) return line;
        return conflict.kind === 'changed'
          ? { ...line, name: conflict.name, price: conflict.price, unit: conflict.unit }
          : [];
      }),
    );
  }

  return { itemsById, conflicts, reportConflicts, resolveConflict };
}
