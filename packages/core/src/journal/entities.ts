import { z } from 'zod';

import {
  countCharacters,
  MAX_AMOUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_UNIT_LENGTH,
} from './input-rules';

export const FEELINGS = ['good', 'okay', 'rough'] as const;
export type Feeling = (typeof FEELINGS)[number];

export const SYMPTOMS = ['nose', 'eyes', 'throat', 'breathing', 'head', 'sleep'] as const;
export type Symptom = (typeof SYMPTOMS)[number];

function createTextSchema(maxLength: number) {
  return z.string().refine((text) => countCharacters(text) <= maxLength, {
    error: `text must have at most ${maxLength} characters`,
  });
}

const unitSchema = createTextSchema(MAX_UNIT_LENGTH).nullable();

/** Import and restore compare these. A deleted row keeps them and loses its content. */
const revisionFields = {
  updatedAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
};

export const checkInSchema = z.object({
  id: z.string(),
  localDate: z.iso.date(),
  feeling: z.enum(FEELINGS),
  note: createTextSchema(MAX_NOTE_LENGTH),
  symptoms: z.array(z.enum(SYMPTOMS)),
  source: z.enum(['app', 'widget', 'voice']),
  /** Null while `localDate` has no snapshot. */
  snapshotId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  ...revisionFields,
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** A check-in as stored. A deleted one has no feeling, and stays so that no import revives it. */
export const checkInRecordSchema = checkInSchema
  .omit({ snapshotId: true })
  .extend({ feeling: z.enum(FEELINGS).nullable() })
  .refine(({ feeling, deletedAt }) => (feeling === null) === (deletedAt !== null), {
    error: 'feeling must be null exactly when deletedAt is set',
  });
export type CheckInRecord = z.infer<typeof checkInRecordSchema>;

export const routineItemSchema = z.object({
  id: z.string(),
  name: createTextSchema(MAX_ITEM_NAME_LENGTH).min(1),
  unit: unitSchema,
  order: z.int(),
  archived: z.boolean(),
  updatedAt: revisionFields.updatedAt,
});
export type RoutineItem = z.infer<typeof routineItemSchema>;

export const routineEntrySchema = z.object({
  id: z.string(),
  itemId: z.string(),
  at: z.iso.datetime(),
  /** Fixed when the entry is logged, so that travel never moves it. */
  localDate: z.iso.date(),
  amount: z.number().min(0).max(MAX_AMOUNT).nullable(),
  /** The item's unit when the entry was logged. */
  unit: unitSchema,
  ...revisionFields,
});
export type RoutineEntry = z.infer<typeof routineEntrySchema>;
