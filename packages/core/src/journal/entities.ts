import { z } from 'zod';

export const FEELINGS = ['good', 'okay', 'rough'] as const;
export type Feeling = (typeof FEELINGS)[number];

export const SYMPTOMS = ['nose', 'eyes', 'throat', 'breathing', 'head', 'sleep'] as const;
export type Symptom = (typeof SYMPTOMS)[number];

/** Import and restore compare these. A deleted row keeps them and loses its content. */
const revisionFields = {
  updatedAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
};

export const checkInSchema = z.object({
  id: z.string(),
  localDate: z.iso.date(),
  feeling: z.enum(FEELINGS),
  note: z.string(),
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
  name: z.string(),
  unit: z.string().nullable(),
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
  amount: z.number().min(0).nullable(),
  /** The item's unit when the entry was logged. */
  unit: z.string().nullable(),
  ...revisionFields,
});
export type RoutineEntry = z.infer<typeof routineEntrySchema>;
