import { parseRupees } from '../../../domain/money';
import { normalizeText } from '../../../domain/text';
import { parseUnit, startsWithFraction } from './unitText';

const MAX_PRICE_TEXT_LENGTH = 60;
// "1.234" is a valid price with the point as a decimal or as a thousands separator.
const AMBIGUOUS_DECIMAL = /(?<![\d,])[1-9]\.\d{3}(?!\d)/;
const AMOUNT_PER_UNIT = /^(.+?) ?(?:\/(?! ?[-=–])| (?:per|prati|for|a|प्रति) ) ?(.+)$/i;
const AMOUNT_BEFORE_UNIT = /^(.+?) \(?((?:[\d.]+ ?)?[\p{L}\p{M}]+)\.?\)?$/u;

interface ParsedPrice {
  /** The written number × 100, which is paise if the number is in rupees. */
  hundredths: number;
  hasCurrency: boolean;
  /** The unit of "₹25/kg". */
  unit: string | null;
}

/** Parses an amount and rounds it to two decimals, because formulas leave floating-point noise. */
function parseAmount(text: string): ParsedPrice | null {
  if (AMBIGUOUS_DECIMAL.test(text)) return null;
  const truncatedAmount = parseRupees(text.replace(/(?<=\d)(\.\d\d)\d+/, '$1'));
  if (truncatedAmount === null) return null;
  const roundsUp = /\d\.\d\d[5-9]/.test(text);
  return {
    hundredths: truncatedAmount + (roundsUp ? 1 : 0),
    hasCurrency: /[^\d., ]/.test(text),
    unit: null,
  };
}

function parseAmountPerUnit(text: string): ParsedPrice | null {
  const [, amountText, unitText] = AMOUNT_PER_UNIT.exec(text) ?? [];
  if (!amountText || !unitText || startsWithFraction(text)) return null;
  const amount = parseAmount(amountText);
  const unit = parseUnit(unitText) ?? (/^[\p{L}\p{M} ]+$/u.test(unitText) ? unitText : null);
  return amount && unit ? { ...amount, unit } : null;
}

/** Requires a currency marker: "₹40 kg" is a price, but "40 kg" is a weight. */
function parseAmountBeforeUnit(text: string): ParsedPrice | null {
  const [, amountText, unitText] = AMOUNT_BEFORE_UNIT.exec(text) ?? [];
  if (!amountText || !unitText) return null;
  const amount = parseAmount(amountText);
  const unit = parseUnit(unitText);
  return amount?.hasCurrency && unit ? { ...amount, unit } : null;
}

/** Parses "40", "Rs. 1,250/-" or "₹25/किलो". Returns null unless `text` is exactly one price. */
export function parsePrice(text: string): ParsedPrice | null {
  if (text.length > MAX_PRICE_TEXT_LENGTH) return null;
  // A leading apostrophe is a spreadsheet's marker for a number stored as text.
  const priceText = normalizeText(text).replace(/^'/, '');
  return (
    parseAmount(priceText) ?? parseAmountPerUnit(priceText) ?? parseAmountBeforeUnit(priceText)
  );
}

export function isPrice(text: string): boolean {
  return parsePrice(text) !== null;
}
