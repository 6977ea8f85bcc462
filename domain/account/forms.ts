import * as z from 'zod/mini';

import {
  createTextSchema,
  optionalPhoneInputSchema,
  phoneInputSchema,
  pinInputSchema,
} from '../fields';
import { MAX_TEXT_LENGTH } from '../limits';

export const phoneFormSchema = z.object({ phone: phoneInputSchema });

export const nameFormSchema = z.object({ name: createTextSchema(1, MAX_TEXT_LENGTH.personName) });

export const addressFormSchema = z.object({
  label: createTextSchema(1, MAX_TEXT_LENGTH.addressLabel),
  text: createTextSchema(1, MAX_TEXT_LENGTH.address),
  landmark: createTextSchema(0, MAX_TEXT_LENGTH.landmark),
  contactName: createTextSchema(0, MAX_TEXT_LENGTH.personName),
  contactPhone: optionalPhoneInputSchema,
  pin: pinInputSchema,
});
