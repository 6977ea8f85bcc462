import { useState } from 'react';

import { formatAmount } from '@/domain/catalogue/units';
import type { PriceList, PriceListOptions } from '@/domain/priceList';
import { FALLBACK_UNITS, type FallbackUnit } from '@/domain/priceList/fallbackUnits';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { MenuRow } from '../ui/MenuRow';
import { Caption } from '../ui/Text';

const COLUMN_FIELDS = ['name', 'price', 'unit', 'category'] as const;
const PRICE_UNITS = ['rupees', 'paise'] as const;

export function FallbackUnitChips(props: {
  value: FallbackUnit | undefined;
  onChange: (unit: FallbackUnit) => void;
}) {
  const { t, language } = useLocale();
  const options = FALLBACK_UNITS.map((unit) => ({
    value: unit,
    label: unit === 'usual' ? t('priceList.usualUnit') : formatAmount(unit, 1, language),
  }));
  return <Chips label={t('priceList.missingUnit')} options={options} {...props} />;
}

interface ImportOptionsProps {
  priceList: PriceList;
  onChange: (options: PriceListOptions) => void;
}

/** Shows how the file was read, and lets the owner correct the columns and the price unit. */
export function ImportOptions({ priceList, onChange }: ImportOptionsProps) {
  const { t } = useLocale();
  const { problem, columns, availableColumns, priceUnit } = priceList;
  const [isExpanded, setIsExpanded] = useState(false);
  const [openField, setOpenField] = useState<(typeof COLUMN_FIELDS)[number]>();
  if (availableColumns.length === 0) return null;

  const columnOptions = [
    ...availableColumns.map(({ header, sample }, index) => ({
      value: index,
      label: header || `${t('priceList.column', { number: index + 1 })}: ${sample}`,
    })),
    { value: null, label: t('priceList.noColumn') },
  ];
  const getColumnLabel = (index: number | null) =>
    columnOptions.find(({ value }) => value === index)?.label ?? '';
  const priceSample = availableColumns[columns.price ?? -1]?.sample;

  if (!isExpanded && !problem) {
    return (
      <>
        <Caption>
          {t('priceList.readAs', {
            column: getColumnLabel(columns.price),
            unit: t(`priceList.priceUnits.${priceUnit}`),
          })}
        </Caption>
        <Button
          variant="outline"
          size="compact"
          icon="columns"
          label={t('priceList.changeColumns')}
          onPress={() => setIsExpanded(true)}
        />
      </>
    );
  }

  return (
    <>
      {priceSample !== undefined && (
        <Chips
          label={t('priceList.priceUnit', { sample: priceSample })}
          options={PRICE_UNITS.map((unit) => ({
            value: unit,
            label: t(`priceList.priceUnits.${unit}`),
          }))}
          value={problem === 'price_unit_unclear' ? undefined : priceUnit}
          onChange={(unit) => onChange({ priceUnit: unit })}
        />
      )}
      {COLUMN_FIELDS.map((field) =>
        field === openField ? (
          <Card key={field}>
            <Chips
              label={t(`priceList.columns.${field}`)}
              options={columnOptions}
              value={columns[field]}
              onChange={(index) => {
                setOpenField(undefined);
                onChange({ columns: { ...columns, [field]: index } });
              }}
            />
          </Card>
        ) : (
          <MenuRow
            key={field}
            icon="columns"
            label={t(`priceList.columns.${field}`)}
            detail={getColumnLabel(columns[field])}
            onPress={() => setOpenField(field)}
          />
        ),
      )}
    </>
  );
}
