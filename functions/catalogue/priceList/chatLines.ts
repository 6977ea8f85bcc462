import { normalizeText } from '../../../domain/text';
import { profileColumns } from './columnProfile';
import type { TableLayout } from './layout';
import { PriceListError } from './PriceListError';
import { isPrice, parsePrice } from './priceText';
import { createRow, hasContent, MAX_SOURCE_ROWS, type TableRow } from './table';
import { splitLeadingUnit, splitTrailingUnit } from './unitText';

type ChatCells = [name: string, price: string, unit: string];

const CHAT_COLUMNS = { name: 0, price: 1, unit: 2, category: null };
const MAX_LINE_LENGTH = 300;

// "[08/01, 9:15 am] Ramesh: " or "08/01/27, 9:15 am - Ramesh: ", which WhatsApp adds to copied messages.
const MESSAGE_PREFIX = /^(?:\[[\d/.,: apm]+\]|[\d/]+, [\d:]+(?: ?[ap]m)? -) [^:]+: /i;
const LIST_MARKER = /^(?:\(?\d{1,4}(?:\)|\.(?!\d))|[-–•·▪>]) ?/;
const DECORATION = /(?<!\d)\*|\*(?!\d)|_|\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F/gu;
const APP_SHARED_LINE = /^(.+) \(((?:[^()]|\([^()]*\))+)\): (₹[\d,.]+)$/;
const SEPARATOR = /(?:[ ,:=@→–—-]|\.{2,})+|(?=₹)/g;
// Lines that end in a number which is not an item's price.
const NOTICE =
  /https?:|^(?:call|phone|ph|mob|contact|whatsapp|date|shop no)\b|\b(?:delivery|min(?:imum)?\.? order|(?:rate|price) list)\b|दिनांक|तारीख|संपर्क|डिलीवरी/i;
const TRAILING_DATE =
  /(?:\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?|जनवरी|फ़?रवरी|मार्च|अप्रैल|मई|जून|जुलाई|अगस्त|सितंबर|अक्टूबर|नवंबर|दिसंबर)(?: \d\d?)?,? 20\d\d$/i;
// Another price before the last one: "Aloo ₹40 Pyaz ₹30" or "Aloo 40, Pyaz 30".
const EMBEDDED_PRICE = /(?:₹|\brs\.?) ?\d|\d ?(?:[,;] ?\D|\/\D)|(?:[:=]| -) ?[\d.]+(?: |$)/i;

/** Splits `line` before its trailing price. Returns null if it does not end in a price. */
function splitTrailingPrice(line: string) {
  for (const { 0: separator, index } of line.matchAll(SEPARATOR)) {
    const priceText = line.slice(index + separator.length);
    if (isPrice(priceText)) return { label: line.slice(0, index), separator, priceText };
  }
  return null;
}

/** A line with an ambiguous price is returned whole as its price cell, which is then invalid. */
function parseChatLine(rawLine: string): ChatCells {
  if (rawLine.length > MAX_LINE_LENGTH) return [rawLine, rawLine, ''];
  const message = normalizeText(rawLine).replace(MESSAGE_PREFIX, '').replace(LIST_MARKER, '');
  const [, sharedName, sharedUnit, sharedPrice] = APP_SHARED_LINE.exec(message) ?? [];
  if (sharedName && sharedUnit && sharedPrice) return [sharedName, sharedPrice, sharedUnit];

  const line = normalizeText(message.replace(DECORATION, ' ')).replace(LIST_MARKER, '');
  const parts = splitTrailingPrice(line);
  if (!parts || NOTICE.test(line) || TRAILING_DATE.test(line)) return [line, '', ''];

  const { label, separator, priceText } = parts;
  const { name, unit } = splitTrailingUnit(label) ??
    splitLeadingUnit(label) ?? { name: label, unit: '' };
  const isRange = /\d[-–]$/.test(label + separator);
  // A number in a name needs an explicit separator: "Chicken 65 - 180", but not "Aloo 30 40".
  const hasNumber = /\d~?$| \d+ /.test(name);
  const isSeparated = /[:=–—-] /.test(separator) || parsePrice(priceText)?.hasCurrency;
  const isAmbiguous = isRange || EMBEDDED_PRICE.test(name) || (hasNumber && !isSeparated);
  return isAmbiguous ? [line, line, ''] : [name, priceText, unit];
}

/** Parses text with one item on each line, such as "Aloo 1 kg - 40". */
export function parseChatLines(text: string): TableLayout {
  const dataRows: TableRow[] = [];
  for (const [index, line] of text.split('\n').entries()) {
    if (line.trim() === '') continue;
    dataRows.push(createRow(index + 1, parseChatLine(line)));
    if (dataRows.length > MAX_SOURCE_ROWS) throw new PriceListError('too_many_rows');
  }
  const sections = { titleRows: [], headers: [], dataRows: dataRows.filter(hasContent) };
  return {
    ...sections,
    profiles: profileColumns(sections),
    columns: CHAT_COLUMNS,
    isPriceAmbiguous: false,
    isAppExport: false,
  };
}
