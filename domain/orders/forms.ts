import * as z from 'zod/mini';

import { createTextSchema } from '../fields';
import { MAX_TEXT_LENGTH } from '../limits';

export const reasonFormSchema = z.object({ reason: createTextSchema(1, MAX_TEXT_LENGTH.reason) });
export const noteSchema = createTextSchema(0, MAX_TEXT_LENGTH.note);
export const shoppingListSchema = createTextSchema(1, MAX_TEXT_LENGTH.shoppingList);
