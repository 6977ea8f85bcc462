import { normalizeText } from '../../../domain/text';

export type HeaderRole =
  | 'name'
  | 'description'
  | 'sellingPrice'
  | 'price'
  | 'mrp'
  | 'amount'
  | 'unit'
  | 'packSize'
  | 'weight'
  | 'quantity'
  | 'category'
  | 'ignored';

const MAX_HEADER_LENGTH = 80;
const DOCUMENT_TITLE = /(?:price|rate) list|रेट लिस्ट|मूल्य सूची/i;

/** Returns a pattern that matches any of the "|"-separated `alternatives` as whole words. */
function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`(?:^| )(?:${alternatives.join('|')})s?(?: |$)`);
}

const PRICE_WORDS = 'price|rate|daa?m|bhaa?v|keemat|kimat|मूल्य|कीमत|दाम|भाव|रेट|दर|प्राइस';
const SELLING_WORDS =
  'sales?|sell|selling|retail|offer|disc(?:ount(?:ed)?)?|our|outwards|bikri|बिक्री|विक्रय|खुदरा|सेल';
const TAX_QUALIFIER =
  / (?:(?:in|ex)c\w*|with|without|after|before) (?:of )?(?:tax|gst|discount)\b| (?:tax|gst) (?:in|ex)c\w*/;

/** The first matching pattern decides, so "Purchase price" is ignored before "price" can match. */
const ROLE_PATTERNS: [HeaderRole, RegExp][] = [
  [
    'ignored',
    createWordPattern(
      'purchased?|purchasing|pur|purc|purch|p (?:rate|price)|prate|pp|cp|cost|buy|buying|landing|landed',
      'wholesale|whole sale|dealer|distributor|supplier|vendor|trade|ptr|kharid|खरीद|खरीदी|क्रय|लागत|थोक',
      'stock(?! (?:item|group|categor))|opening|closing|inward|balance|available|value|total|स्टॉक|कुल',
      'tax|[ics]?gst|cess|disc(?:ount)?(?! price)|margin|profit|old|previous|yesterday|छूट|पुराना',
      'code|barcode|hsn|sku|id|s no|sno|sr|sl|serial|date|year|image|account|brand|company|कोड|क्रम|क्रमांक',
    ),
  ],
  ['mrp', createWordPattern('mrp|m r p|max(?:imum)? retail price|एमआरपी|अधिकतम खुदरा मूल्य')],
  [
    'sellingPrice',
    createWordPattern(
      `(?:${SELLING_WORDS}|^s) ?(?:unit |का |की )?(?:${PRICE_WORDS})`,
      '^(?:sp|s p|sale|selling|retail|बिक्री)$',
    ),
  ],
  ['price', createWordPattern(`(?:unit|item)?(?:${PRICE_WORDS})`)],
  ['amount', createWordPattern('amount|amt|₹|rs|inr|rupee|paise|रुपये|रुपए|राशि|रकम')],
  [
    'category',
    createWordPattern('(?:sub)?categor(?:y|ie)|group|department|section|श्रेणी|वर्ग|कैटेगरी|समूह'),
  ],
  ['packSize', createWordPattern('size|packing|^pack$|net (?:qty|quantity)|volume|पैकिंग|साइज')],
  ['unit', createWordPattern('unit|uom|uqc|^per$|इकाई|यूनिट')],
  ['weight', createWordPattern('^(?:net )?(?:weight|wt)|वजन')],
  ['quantity', createWordPattern('qty|quantity|मात्रा')],
  ['description', createWordPattern('description|detail|विवरण')],
  ['ignored', createWordPattern('type|no|number|status')],
  [
    'name',
    createWordPattern(
      '(?:item|product)?name|item|product|particular|goods|title|dish|medicine|commodity|naam|saa?maa?n',
      'नाम|सामान|वस्तु|आइटम|उत्पाद|सामग्री',
    ),
  ],
];

/** Returns `header` as lowercase words without punctuation or nuktas, splitting camel case. */
export function normalizeHeader(header: string): string {
  return normalizeText(header)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\u093C/g, '')
    .replace(/₹/g, ' ₹ ')
    .replace(/[^\p{L}\p{M}₹]+/gu, ' ')
    .trim()
    .toLowerCase();
}

export function getHeaderRole(header: string): HeaderRole | null {
  if (header.length > MAX_HEADER_LENGTH || DOCUMENT_TITLE.test(header)) return null;
  const words = normalizeHeader(header).replace(TAX_QUALIFIER, '');
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
