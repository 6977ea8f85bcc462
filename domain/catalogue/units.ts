import type { Language } from '../language';
import { normalizeText } from '../text';

interface UnitDefinition {
  /** Units convert into each other only within one dimension. */
  dimension: string;
  /** Size in the dimension's base unit: grams, millilitres or pieces. */
  factor: number;
  singular: string;
  plural: string;
  hindi: string;
  aliases: string[];
}

export interface Measure {
  amount: number;
  unit: UnitDefinition;
}

function defineUnit(
  [singular, plural, hindi]: [string, string, string],
  aliases: string,
  dimension = singular,
  factor = 1,
): UnitDefinition {
  return { dimension, factor, singular, plural, hindi, aliases: aliases.split(' ') };
}

const GRAM = defineUnit(['g', 'g', 'ग्राम'], 'gm gms gr grm gram grams ग्रा', 'mass');
const KILOGRAM = defineUnit(
  ['kg', 'kg', 'किलो'],
  'kgs kilo kilos kilogram kilograms किग्रा किलोग्राम केजी',
  'mass',
  1000,
);
const MILLILITRE = defineUnit(
  ['ml', 'ml', 'मिली'],
  'mls millilitre milliliter मिलीलीटर एमएल',
  'volume',
);
const LITRE = defineUnit(
  ['litre', 'litres', 'लीटर'],
  'l lt ltr ltrs liter liters लिटर ली',
  'volume',
  1000,
);

const UNITS = [
  GRAM,
  KILOGRAM,
  MILLILITRE,
  LITRE,
  defineUnit(['piece', 'pieces', 'पीस'], 'pc pcs pis no nos nag each unit units नग', 'count'),
  defineUnit(['dozen', 'dozen', 'दर्जन'], 'dozens doz dz darjan darzan', 'count', 12),
  defineUnit(['packet', 'packets', 'पैकेट'], 'pack packs pkt pkts pac paket pouch पैक'),
  defineUnit(['bunch', 'bunches', 'गड्डी'], 'gaddi guchha bundle गुच्छा'),
  defineUnit(['plate', 'plates', 'प्लेट'], 'plt'),
  defineUnit(['bottle', 'bottles', 'बोतल'], 'btl botal'),
  defineUnit(['box', 'boxes', 'डिब्बा'], 'dabba dibba डब्बा डिब्बे'),
  defineUnit(['cup', 'cups', 'कप'], 'kap'),
  defineUnit(['glass', 'glasses', 'गिलास'], 'gilas'),
];

const unitsByName = new Map(
  UNITS.flatMap((unit) =>
    [unit.singular, unit.plural, unit.hindi, ...unit.aliases].map((name) => [name, unit] as const),
  ),
);

const METRIC_UNIT_PAIRS = [
  { small: GRAM, large: KILOGRAM },
  { small: MILLILITRE, large: LITRE },
];

export function findUnit(name: string): UnitDefinition | undefined {
  return unitsByName.get(name.toLowerCase());
}

/** Parses an item's unit such as "500 g", "per kg" or "१ किलो". Returns null for free text. */
export function parseMeasure(text: string): Measure | null {
  const [, amountText = '1', name = ''] =
    /^(?:per |\/ ?)?(\d+(?:\.\d+)?)? ?([^\d\s.]+)\.?$/i.exec(normalizeText(text)) ?? [];
  const unit = findUnit(name);
  const amount = Number(amountText);
  return unit && amount > 0 ? { amount, unit } : null;
}

export function getBaseAmount({ amount, unit }: Measure): number {
  return amount * unit.factor;
}

export function formatMeasure(measure: Measure, language: Language): string {
  const baseAmount = getBaseAmount(measure);
  const pair = METRIC_UNIT_PAIRS.find(({ small }) => small.dimension === measure.unit.dimension);
  const metricUnit = pair && (baseAmount >= pair.large.factor ? pair.large : pair.small);
  const unit = metricUnit ?? measure.unit;
  const amount = Number((baseAmount / unit.factor).toFixed(3));
  const englishName = amount === 1 ? unit.singular : unit.plural;
  return `${amount} ${language === 'hi' ? unit.hindi : englishName}`;
}

/** Formats the total of `quantity` × `unitText`: three of "250 g" are "750 g". */
export function formatAmount(unitText: string, quantity: number, language: Language): string {
  const measure = parseMeasure(unitText);
  if (measure) return formatMeasure({ ...measure, amount: measure.amount * quantity }, language);
  return quantity === 1 ? unitText : `${quantity} × ${unitText}`;
}

/** Like `formatAmount`, with the pack count where the total hides it: "750 g (3 × 250 g)". */
export function formatAmountWithCount(
  unitText: string,
  quantity: number,
  language: Language,
): string {
  const total = formatAmount(unitText, quantity, language);
  const isCountEvident = quantity === 1 || (parseMeasure(unitText)?.amount ?? 1) === 1;
  return isCountEvident ? total : `${total} (${quantity} × ${formatAmount(unitText, 1, language)})`;
}
