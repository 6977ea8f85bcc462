import { normalizeText } from '../text';
import { memoizeBounded } from './memoizeBounded';
import { transliterateWord } from './transliterate';

export interface Word {
  /** The word in lower-case Roman letters. */
  spelling: string;
  /** The phonetic key, which alternative spellings of one word share. */
  key: string;
  /** `key` without vowels. */
  consonants: string;
  isDevanagari: boolean;
}

/** Fewer consonants than this do not identify a word. */
export const MIN_CONSONANT_COUNT = 3;
const WORD_CACHE_SIZE = 30_000;
const TOKEN_PATTERN = /\d+(?:\.\d+)?|[a-z]+|[\u0900-\u0963]+|[\u0620-\u06D3\u0980-\u0DFF]+/g;
const DEVANAGARI_PATTERN = /^[\u0900-\u0963]/;
const NON_ASCII_PATTERN = /[^ -~]/;
const LATIN_ACCENTS = /[\u0300-\u036F]/g;
const STOP_WORDS = new Set(['ka', 'ki', 'ke', 'का', 'की', 'के', 'of', 'the']);

// Applied in order. "C" stands for the sound "ch" until the other uses of "c" are resolved.
const FOLDING_RULES: [RegExp, string][] = [
  [/(..[io])es$/, '$1'],
  [/sh/g, 's'],
  [/(..[^s])s$/, '$1'],
  [/t?c+h+/g, 'C'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/C/g, 'c'],
  [/ph/g, 'f'],
  [/([bdgjkrt])h+/g, '$1'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/n(?=[bp])/g, 'm'],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/([a-z])\1+/g, '$1'],
  [/[ae]i/g, 'e'],
  [/[ao]u/g, 'o'],
];

export function getPhoneticKey(spelling: string): string {
  return FOLDING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    spelling,
  );
}

/** Returns `key` without vowels, which vary most between spellings of a loanword. */
export function getConsonants(key: string): string {
  return key.replace(/[aeiou]/g, '');
}

/** Splits `text` into lower-case words and numbers, without punctuation or stop words. */
export function tokenizeText(text: string): string[] {
  const plainText = NON_ASCII_PATTERN.test(text)
    ? normalizeText(text).normalize('NFD').replace(LATIN_ACCENTS, '')
    : text;
  const tokens = plainText
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/&/g, ' and ')
    .match(TOKEN_PATTERN);
  return tokens?.filter((token) => !STOP_WORDS.has(token)) ?? [];
}

export const getWord = memoizeBounded((token): Word => {
  const isDevanagari = DEVANAGARI_PATTERN.test(token);
  const spelling = (isDevanagari && transliterateWord(token)) || token;
  const key = isNumber(token) ? token : getPhoneticKey(spelling);
  return { spelling, key, consonants: getConsonants(key), isDevanagari };
}, WORD_CACHE_SIZE);

export function isNumber(token = ''): boolean {
  const firstCharacter = token.charAt(0);
  return firstCharacter >= '0' && firstCharacter <= '9';
}

export function joinKeys(words: readonly Word[]): string {
  return words.map(({ key }) => key).join(' ');
}

export function joinSpellings(words: readonly Word[]): string {
  return words.map(({ spelling }) => spelling).join(' ');
}

/** Returns `words` written as one word: "ras malai" becomes "rasmalai". */
export function getCompoundWord(words: readonly Word[]): Word {
  return getWord(words.map(({ spelling }) => spelling).join(''));
}
