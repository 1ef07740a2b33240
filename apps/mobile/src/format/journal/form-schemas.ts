import {
  countCharacters,
  FEELINGS,
  MAX_AMOUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_UNIT_LENGTH,
  parseAmount,
  SYMPTOMS,
} from '@catkin/core/journal';
import { z } from 'zod';

import { formatCount } from '../text';

/** Text over the limit is refused and never cut, so that no emoji is split. */
function createTextField(maxLength: number) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const excessCount = countCharacters(text) - maxLength;
      if (excessCount <= 0) return;
      const excess = formatCount(excessCount, 'character');
      context.addIssue({
        code: 'custom',
        message: `${excess} too long. The limit is ${maxLength}.`,
      });
    });
}

export const checkInFormSchema = z.object({
  feeling: z
    .enum(FEELINGS)
    .nullable()
    .pipe(z.enum(FEELINGS, { error: 'Choose how you felt.' })),
  symptoms: z.array(z.enum(SYMPTOMS)),
  note: createTextField(MAX_NOTE_LENGTH),
});

export const routineItemFormSchema = z.object({
  name: createTextField(MAX_ITEM_NAME_LENGTH).min(1, { error: 'Enter a name.' }),
  unit: createTextField(MAX_UNIT_LENGTH).transform((unit) => unit || null),
});

const amountField = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : (parseAmount(text) ?? NaN)))
  .pipe(
    z
      .number({ error: 'Enter a number, like 1 or 0.5.' })
      .min(0, { error: "The amount can't be negative." })
      .max(MAX_AMOUNT, { error: 'The amount can be at most 1,000,000.' })
      .nullable(),
  );

export const routineEntryFormSchema = z.object({
  amount: amountField,
  dateTime: z.object({ localDate: z.string(), localTime: z.string() }),
});
