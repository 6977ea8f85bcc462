import * as z from 'zod/mini';

import { createTextSchema, phoneInputSchema, pinInputSchema } from '../fields';
import { MAX_TEXT_LENGTH } from '../limits';
import { storeDetailsSchema, storeSchema } from './store';

export const storeFormSchema = z.pipe(
  z.extend(z.omit(storeDetailsSchema, { lat: true, lng: true }), {
    phone: phoneInputSchema,
    pin: pinInputSchema,
  }),
  z.transform(({ pin, ...fields }) => ({ ...fields, ...pin })),
);

export const scheduleFormSchema = z.extend(
  z.pick(storeSchema, { openingTimes: true, weeklyDayOff: true }),
  {
    hours: createTextSchema(0, MAX_TEXT_LENGTH.hours),
  },
);

export const reviewFormSchema = z.object({
  stars: z.number().check(z.gte(1, 'stars')),
  text: createTextSchema(0, MAX_TEXT_LENGTH.review),
});
