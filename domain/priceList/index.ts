export { formatPriceListCsv } from './csvExport';
export { planImport, type ImportPlan } from './planImport';
export {
  priceListOptionsSchema,
  type PriceList,
  type PriceListColumns,
  type PriceListOptions,
  type PriceListProblem,
  type SkipReason,
} from './priceList';
