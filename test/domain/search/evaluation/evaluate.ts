import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { createItemSearch, matchShoppingList } from '@/domain/search';

/** The cases are model-labelled. Tune on `tuning` only, and leave `heldOut` failures unread. */
export const SPLITS = ['tuning', 'heldOut'] as const;
type Split = (typeof SPLITS)[number];

const NO_ITEM = '(none)';

function readRows<Column extends string>(fileName: string): Record<Column, string>[] {
  const text = readFileSync(path.join(__dirname, fileName), 'utf8');
  return Papa.parse<Record<Column, string>>(text, {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
  }).data;
}

const catalogueRows = readRows<'catalogue' | 'name' | 'unit'>('catalogues.tsv');

function getItems(catalogue: string) {
  return catalogueRows.filter((row) => row.catalogue === catalogue);
}

export function evaluateQueries(split: Split) {
  return readRows<'catalogue' | 'text' | 'expectedNames'>(`queries.${split}.tsv`).map((row) => {
    const actualName = createItemSearch(getItems(row.catalogue))(row.text)[0]?.name ?? NO_ITEM;
    return { ...row, actualName, isCorrect: row.expectedNames.split('|').includes(actualName) };
  });
}

export function evaluateLines(split: Split) {
  const rows = readRows<'catalogue' | 'text' | 'expectedName' | 'expectedQuantity'>(
    `lines.${split}.tsv`,
  );
  return rows.map((row) => {
    const matches = matchShoppingList(row.text, getItems(row.catalogue)).map(
      ({ item, quantity }) => ({ name: item?.name ?? NO_ITEM, quantity }),
    );
    return {
      ...row,
      matches,
      isCorrect:
        matches.length === 1 &&
        matches[0]?.name === row.expectedName &&
        matches[0].quantity === Number(row.expectedQuantity),
      hasWrongItem: matches.some(({ name }) => name !== NO_ITEM && name !== row.expectedName),
    };
  });
}
