import { normalizeText } from './text';

const PAISE_PER_RUPEE = 100;

const CURRENCY = '(?:₹|rs\\.?|re\\.?|inr|rupees?|rupaye|रुपये|रुपए|रुपया|रु[.॰]?|रू[.॰]?)';
const DECORATED_AMOUNT = new RegExp(
  `^(?:${CURRENCY} ?)?([\\d.,]+?)\\.? ?(?:/ ?[-=–]?)? ?${CURRENCY}?(?: only)?$`,
  'i',
);
// Commas must form Indian or Western digit groups: "12,50" could be a decimal comma.
const AMOUNT = /^(\d+|[1-9]\d?(?:,\d\d)*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/;

const rupeeFormat = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Returns the paise in a rupee amount, or null if `text` is not one unambiguous amount. */
export function parseRupees(text: string): number | null {
  const amountText = DECORATED_AMOUNT.exec(normalizeText(text))?.[1] ?? '';
  const [, rupees, fraction = ''] = AMOUNT.exec(amountText) ?? [];
  if (rupees === undefined) return null;
  const paise =
    Number(rupees.replace(/,/g, '')) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

/** Formats `paise` as "₹1,23,456.00". */
export function formatRupees(paise: number): string {
  return `₹${rupeeFormat.format(paise / PAISE_PER_RUPEE)}`;
}

/** Formats `paise` like `formatRupees`, without a zero fraction. */
export function formatShelfPrice(paise: number): string {
  return formatRupees(paise).replace(/\.00$/, '');
}

/** Formats `paise` as an editable number: "1250" or "1250.50". */
export function formatPriceInput(paise: number): string {
  return formatShelfPrice(paise).replace(/[₹,]/g, '');
}
