import { normalizeText } from './text';

export const COUNTRY_CODE = '+91';

const SEPARATORS = /[\s().\-\u2010-\u2015]/g;
const MOBILE_NUMBER = /^(?:\+91|0091|091|91)?0?([6-9]\d{9})$/;

/** Returns the ten digits of an Indian mobile number, or null if `text` is not exactly one. */
export function parsePhone(text: string): string | null {
  const compactText = normalizeText(text).replace(SEPARATORS, '');
  return MOBILE_NUMBER.exec(compactText)?.[1] ?? null;
}

export function formatPhone(phone: string): string {
  return `${COUNTRY_CODE} ${phone.slice(0, 5)} ${phone.slice(5)}`;
}
