const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
// Each Indic script's zero has a code point that ends in 0x6.
const INDIC_ZERO_OFFSET = 6;
// Zero-width and bidirectional control characters, which chat and contact apps add to copied text.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns `text` in NFKC form with ASCII digits, single spaces and no invisible characters. */
export function normalizeText(text: string): string {
  return collapseWhitespace(
    text
      .normalize('NFKC')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - INDIC_ZERO_OFFSET)),
  );
}

export function getFirstName(fullName: string): string {
  return collapseWhitespace(fullName).split(' ')[0] ?? '';
}
