import { formatMeasure, parseMeasure } from '../../../domain/catalogue/units';
import { normalizeText } from '../../../domain/text';

const FRACTION = /^([13])[/⁄]([24])(?!\d)/;
// GST unit codes are written with their description: "KGS-KILOGRAMS" or "KILOGRAMS (Kg)".
const CODE_WITH_DESCRIPTION = /^([a-z]+) ?[-(] ?([a-z]+)\)?$/i;
const TRAILING_SIZE = /^(.+?)[ ,(–-]+((?:per |प्रति |[\p{N}][\p{N}./⁄]* ?)[\p{L}\p{M}]+)\.?\)?$/iu;
const LEADING_SIZE = /^(\p{N}[\p{N}./⁄]* ?[\p{L}\p{M}]+) (.+)$/u;
const TRAILING_PARENTHESES = /^(.+?) ?\(([^()]+)\)$/;
// The size belongs to a multipack, an offer or a parenthesis: "4 x 100 g", "1 kg + 200 g".
const INCOMPLETE_NAME = /(?:[\d ]x|[×*+]| of|\([^)]*)$/i;
const SIZE_RANGE = /\d ?[-–] ?\d+ ?\D+$|\d \d[/⁄]\d\D+$/;

export function startsWithFraction(text: string): boolean {
  return FRACTION.test(text);
}

/** Returns the standard notation of a unit ("KGS" is "1 kg"), or null if `text` is free text. */
export function parseUnit(text: string): string | null {
  const unitText = normalizeText(text)
    .replace(/^प्रति /, '')
    .replace(FRACTION, (_, numerator, denominator) => `${Number(numerator) / Number(denominator)}`);
  const [, code = '', description = ''] = CODE_WITH_DESCRIPTION.exec(unitText) ?? [];
  const isUnitCode = code !== '' && code[0]?.toLowerCase() === description[0]?.toLowerCase();
  const measure = isUnitCode
    ? (parseMeasure(code) ?? parseMeasure(description))
    : parseMeasure(unitText);
  return measure && formatMeasure(measure, 'en');
}

export function isUnit(text: string): boolean {
  return parseUnit(text) !== null;
}

/** Splits "Tata Salt 1kg" into a name and a unit. Returns null if `label` ends in no single size. */
export function splitTrailingUnit(label: string): { name: string; unit: string } | null {
  const [, name, unitText] = TRAILING_PARENTHESES.exec(label) ?? TRAILING_SIZE.exec(label) ?? [];
  if (!name || !unitText || INCOMPLETE_NAME.test(name) || SIZE_RANGE.test(label)) return null;
  const unit = parseUnit(unitText);
  return unit === null ? null : { name, unit };
}

/** Splits "1 kg Chini" into a name and a unit. Returns null if `label` starts with no size. */
export function splitLeadingUnit(label: string): { name: string; unit: string } | null {
  const [, unitText = '', name] = LEADING_SIZE.exec(label) ?? [];
  const unit = parseUnit(unitText);
  return name && unit ? { name, unit } : null;
}
