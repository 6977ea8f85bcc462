import * as z from 'zod/mini';

import { LANGUAGES } from './language';
import { MAX_PRICE_PAISE, MAX_QUANTITY } from './limits';
import { parseRupees } from './money';
import { parsePhone } from './phone';

// A length limit can cut an emoji in half, which leaves a string that Firestore refuses to store.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

// Excludes "/" and Firestore's reserved "__name__" form, so an id is always a valid path segment.
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,63}$/));
export const phoneSchema = z.string().check(z.regex(/^[6-9]\d{9}$/));
export const languageSchema = z.enum(LANGUAGES);
export const priceSchema = createIntegerSchema(1, MAX_PRICE_PAISE);
export const quantitySchema = createIntegerSchema(1, MAX_QUANTITY);

export const coordinatesSchema = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lng: z.number().check(z.gte(-180), z.lte(180)),
});

export function createIntegerSchema(minimum: number, maximum: number) {
  return z.int().check(z.gte(minimum), z.lte(maximum));
}

/** An issue's message is a key of the `validation` translation resource, optionally with ":limit". */
export function createTextSchema(minLength: number, maxLength: number) {
  return z.string().check(
    z.overwrite((text: string) => text.replace(LONE_SURROGATES, '')),
    z.trim(),
    z.minLength(minLength, minLength > 1 ? `tooShort:${minLength}` : 'required'),
    // z.maxLength counts code points, whereas the Firestore rules count UTF-16 code units.
    z.refine((text: string) => text.length <= maxLength, `tooLong:${maxLength}`),
  );
}

// The `…InputSchema`s parse what a person enters in a form.
export const phoneInputSchema = z.pipe(z.transform(parsePhone), z.string('phone'));

export const optionalPhoneInputSchema = z.pipe(
  z.transform((text: string) => (text.trim() === '' ? '' : parsePhone(text))),
  z.string('phone'),
);

export const priceInputSchema = z.pipe(
  z.transform(parseRupees),
  z.number('price').check(z.gte(1, 'priceRange'), z.lte(MAX_PRICE_PAISE, 'priceRange')),
);

export const pinInputSchema = z.pipe(
  z.nullable(coordinatesSchema),
  z.object(coordinatesSchema.shape, 'pin'),
);
