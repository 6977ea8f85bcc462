export { formatPriceListCsv } from './csvExport';
export { planImport, type ImportPlan } from './planImport';
export {
  PRICE_LIST_PROBLEMS,
  priceListOptionsSchema,
  SKIP_REASONS,
  type PriceList,
  type PriceListColumns,
  type PriceListOptions,
  type PriceListProblem,
  type SkipReason,
} from './priceList';
