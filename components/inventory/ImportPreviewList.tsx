import { noop } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { ItemDetails } from '@/domain/catalogue/item';
import { formatShelfPrice } from '@/domain/money';
import type { PriceListOptions, SkipReason } from '@/domain/priceList';
import type { ImportPreview } from '@/hooks/catalogue/usePriceListImport';
import { useLocale } from '@/hooks/useLocale';

import { Banner } from '../ui/Banner';
import { Chips } from '../ui/Chips';
import { List } from '../ui/List';
import { Pill } from '../ui/Pill';
import { StepProgress } from '../ui/StepProgress';
import { Caption, Text } from '../ui/Text';
import { ImportOptions } from './ImportOptions';
import { ItemLabel } from './ItemLabel';

const GROUPS = ['added', 'changed', 'skipped'] as const;
type Group = (typeof GROUPS)[number];

type PreviewRow =
  | { details: ItemDetails; item?: ItemDetails }
  | { text: string; reason: SkipReason | 'ambiguous'; row?: number };

function PreviewRowView({ row }: { row: PreviewRow }) {
  const { t } = useLocale();
  if ('details' in row) {
    return (
      <View testID="preview-row" className="py-2">
        <ItemLabel item={row.details} />
        {row.item && row.item.price !== row.details.price && (
          <Caption>{t('prices.was', { price: formatShelfPrice(row.item.price) })}</Caption>
        )}
      </View>
    );
  }
  return (
    <View testID="preview-row" className="py-2">
      <Text weight="semibold">
        {row.row ? t('priceList.row', { row: row.row, text: row.text }) : row.text}
      </Text>
      <Caption>{t(`priceList.reasons.${row.reason}`)}</Caption>
    </View>
  );
}

interface ImportPreviewListProps {
  preview: ImportPreview;
  isBusy: boolean;
  unitQuestion: ReactNode;
  onChangeOptions: (options: PriceListOptions) => void;
}

export function ImportPreviewList({
  preview: { priceList, plan },
  isBusy,
  unitQuestion,
  onChangeOptions,
}: ImportPreviewListProps) {
  const { t } = useLocale();
  const [selectedGroup, setSelectedGroup] = useState<Group>();
  const rowsByGroup = useMemo<Record<Group, PreviewRow[]>>(
    () => ({
      added: plan.added.map((details) => ({ details })),
      changed: plan.changed,
      skipped: [
        ...plan.ambiguous.map(({ name }) => ({ text: name, reason: 'ambiguous' as const })),
        ...priceList.skipped,
      ],
    }),
    [plan, priceList],
  );
  const group =
    selectedGroup ?? GROUPS.find((candidate) => rowsByGroup[candidate].length > 0) ?? 'added';

  return (
    <List
      separator="line"
      data={priceList.problem ? [] : rowsByGroup[group]}
      renderItem={({ item }) => <PreviewRowView row={item} />}
      header={
        <>
          <StepProgress step={2} stepCount={3} />
          {priceList.problem && (
            <Banner
              tone="danger"
              icon="alert-circle"
              title={t('priceList.problemTitle')}
              message={t(`priceList.problems.${priceList.problem}`)}
            />
          )}
          <ImportOptions priceList={priceList} onChange={isBusy ? noop : onChangeOptions} />
          {unitQuestion}
          {isBusy && <Pill tone="notice" label={t('common.loading')} />}
          {!priceList.problem && (
            <Chips
              label={t('priceList.unchanged', { count: plan.unchangedCount })}
              options={GROUPS.map((value) => ({
                value,
                label: t(`priceList.groups.${value}`),
                count: rowsByGroup[value].length,
              }))}
              value={group}
              onChange={setSelectedGroup}
            />
          )}
        </>
      }
    />
  );
}
